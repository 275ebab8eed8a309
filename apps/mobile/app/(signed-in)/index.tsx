export { HomeScreen as default } from '@/components/member/home/HomeScreen'
