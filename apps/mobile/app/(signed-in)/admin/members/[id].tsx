export { MemberScreen as default } from '@/components/members/MemberScreen'
