export { OfficeCorrectionsScreen as default } from '@/components/office/accounts/officeScreens'
