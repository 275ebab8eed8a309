export { SheetScreen as default } from '@/components/recovery/SheetScreen'
