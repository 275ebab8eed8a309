export { AdminDirectorScreen as default } from '@/components/board/DirectorDetail'
