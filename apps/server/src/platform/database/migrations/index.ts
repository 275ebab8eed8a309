export { script as m001People } from './001-people'
export { script as m002Ledger } from './002-ledger'
export { script as m003Files } from './003-files'
