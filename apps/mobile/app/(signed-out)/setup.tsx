export { SetupScreen as default } from '@/components/member/auth/SetupScreen'
