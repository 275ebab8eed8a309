export { NewMemberScreen as default } from '@/components/members/NewMemberScreen'
