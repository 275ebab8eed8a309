export { ActivityScreen as default } from '@/components/member/activity/ActivityScreen'
