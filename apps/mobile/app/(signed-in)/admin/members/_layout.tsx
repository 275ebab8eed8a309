export { MembersLayout as default } from '@/components/office/members/MembersLayout'
