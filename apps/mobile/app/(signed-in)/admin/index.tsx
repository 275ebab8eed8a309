export { AdminScreen as default } from '@/components/office/admin/AdminScreen'
