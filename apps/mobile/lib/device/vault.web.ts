// Office computers are shared, so in a browser secrets last only as long as the tab.
export { memberStorage as vault } from './storage'
