export { EditDirectorScreen as default } from '@/components/office/board/DirectorForm'
