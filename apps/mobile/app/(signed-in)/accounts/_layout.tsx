export { AccountsLayout as default } from '@/components/accounts/AccountsLayout'
