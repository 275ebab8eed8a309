export { DirectorScreen as default } from '@/components/member/board/DirectorDetail'
