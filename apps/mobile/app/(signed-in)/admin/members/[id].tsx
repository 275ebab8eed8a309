export { MemberScreen as default } from '@/components/office/members/MemberScreen'
