export { BoardLayout as default } from '@/components/board/BoardList'
