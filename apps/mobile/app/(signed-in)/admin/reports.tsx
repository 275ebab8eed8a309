export { ReportsScreen as default } from '@/components/office/reports/ReportsScreen'
