export { AdminBoardLayout as default } from '@/components/board/BoardList'
