export { RunsLayout as default } from '@/components/office/interest/RunsLayout'
