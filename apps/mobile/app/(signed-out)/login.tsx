export { LoginScreen as default } from '@/components/member/auth/LoginScreen'
