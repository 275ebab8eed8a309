export { TransactionScreen as default } from '@/components/accounts/memberScreens'
