export { MaturingScreen as default } from '@/components/office/deposits/MaturingScreen'
