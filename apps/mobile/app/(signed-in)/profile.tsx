export { ProfileScreen as default } from '@/components/member/profile/ProfileScreen'
