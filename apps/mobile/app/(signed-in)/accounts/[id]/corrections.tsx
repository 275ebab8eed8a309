export { CorrectionsScreen as default } from '@/components/member/accounts/memberScreens'
