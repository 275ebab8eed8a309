import { serveSample } from './serve-sample'

await serveSample(process.env)
