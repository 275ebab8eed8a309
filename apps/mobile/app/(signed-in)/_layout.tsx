export { SignedInLayout as default } from '@/components/layout/SignedInLayout'
