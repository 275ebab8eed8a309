export { OfficeAccountsLayout as default } from '@/components/office/accounts/OfficeAccountsLayout'
