export { DirectorScreen as default } from '@/components/board/DirectorDetail'
