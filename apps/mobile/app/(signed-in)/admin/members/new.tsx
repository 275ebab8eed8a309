export { NewMemberScreen as default } from '@/components/office/members/NewMemberScreen'
