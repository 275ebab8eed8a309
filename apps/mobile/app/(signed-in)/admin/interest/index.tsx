export { NoDetail as default } from '@/components/layout'
