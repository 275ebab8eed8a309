export { PastImportScreen as default } from '@/components/imports/PastImportScreen'
