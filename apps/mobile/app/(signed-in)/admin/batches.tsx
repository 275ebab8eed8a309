export { BatchesScreen as default } from '@/components/office/batches/BatchesScreen'
