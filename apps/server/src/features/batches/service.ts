export { Questions, type Doubt } from './questions'
