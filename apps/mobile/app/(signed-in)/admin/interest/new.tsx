export { NewRunScreen as default } from '@/components/office/interest/NewRunScreen'
