export { SheetScreen as default } from '@/components/member/recovery/SheetScreen'
