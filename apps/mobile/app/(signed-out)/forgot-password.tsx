export { ForgotPasswordScreen as default } from '@/components/member/auth/ForgotPasswordScreen'
