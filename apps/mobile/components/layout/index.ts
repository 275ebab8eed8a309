export { PlainStack } from './PlainStack'
export { Screen } from './Screen'
export { NoDetail, TwoPane } from './TwoPane'
