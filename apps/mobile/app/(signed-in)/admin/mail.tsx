export { MailScreen as default } from '@/components/society/MailScreen'
