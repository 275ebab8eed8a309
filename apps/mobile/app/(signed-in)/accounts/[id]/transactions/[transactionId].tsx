export { TransactionScreen as default } from '@/components/member/accounts/memberScreens'
