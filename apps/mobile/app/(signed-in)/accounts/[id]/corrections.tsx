export { CorrectionsScreen as default } from '@/components/accounts/memberScreens'
