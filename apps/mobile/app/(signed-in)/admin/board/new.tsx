export { NewDirectorScreen as default } from '@/components/office/board/DirectorForm'
