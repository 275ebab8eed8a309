export { PastImportScreen as default } from '@/components/office/imports/PastImportScreen'
