export { MoreScreen as default } from '@/components/member/profile/MoreScreen'
