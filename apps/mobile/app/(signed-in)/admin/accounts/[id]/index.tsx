export { OfficeAccountScreen as default } from '@/components/office/accounts/officeScreens'
