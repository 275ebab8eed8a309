export { AdminScreen as default } from '@/components/admin/AdminScreen'
