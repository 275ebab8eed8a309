export { behindDownload, listBehind } from './behind'
export { listPayments } from './months'
