export { RecoveryLayout as default } from '@/components/member/recovery/RecoveryList'
