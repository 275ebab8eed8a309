export { AdminDirectorScreen as default } from '@/components/member/board/DirectorDetail'
