export { AdminBoardLayout as default } from '@/components/member/board/BoardList'
