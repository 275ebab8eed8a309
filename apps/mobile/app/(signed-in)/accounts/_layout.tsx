export { AccountsLayout as default } from '@/components/member/accounts/AccountsLayout'
