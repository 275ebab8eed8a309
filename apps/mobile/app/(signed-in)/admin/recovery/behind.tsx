export { BehindScreen as default } from '@/components/office/recovery/BehindScreen'
