export { MoreScreen as default } from '@/components/profile/MoreScreen'
