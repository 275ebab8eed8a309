export { MailScreen as default } from '@/components/office/society/MailScreen'
