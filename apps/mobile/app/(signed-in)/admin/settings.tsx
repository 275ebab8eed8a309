export { SettingsScreen as default } from '@/components/society/SettingsScreen'
