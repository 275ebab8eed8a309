export { RegisterScreen as default } from '@/components/member/auth/RegisterScreen'
