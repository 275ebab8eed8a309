import '../global.css'
import '@/lib/zodSettings'

export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen'
export { RootLayout as default } from '@/components/layout/RootLayout'
