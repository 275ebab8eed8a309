export { EditDirectorScreen as default } from '@/components/board/DirectorForm'
