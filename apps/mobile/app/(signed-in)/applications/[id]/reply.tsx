export { ReplyScreen as default } from '@/components/member/applications/ReplyScreen'
