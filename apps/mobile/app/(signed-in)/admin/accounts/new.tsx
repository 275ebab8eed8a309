export { NewAccountScreen as default } from '@/components/office/accounts/officeScreens'
