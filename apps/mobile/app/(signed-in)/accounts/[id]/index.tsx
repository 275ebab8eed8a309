export { AccountScreen as default } from '@/components/member/accounts/memberScreens'
