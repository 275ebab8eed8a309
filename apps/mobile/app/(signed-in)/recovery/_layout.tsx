export { RecoveryLayout as default } from '@/components/recovery/RecoveryList'
