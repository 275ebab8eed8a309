export { SettingsScreen as default } from '@/components/office/society/SettingsScreen'
