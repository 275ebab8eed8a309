export { OfficeTransactionScreen as default } from '@/components/office/accounts/officeScreens'
