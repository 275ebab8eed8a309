export { NewDirectorScreen as default } from '@/components/board/DirectorForm'
