export { RunScreen as default } from '@/components/office/interest/RunScreen'
