export { BoardLayout as default } from '@/components/member/board/BoardList'
