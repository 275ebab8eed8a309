export { ApiError } from './api-error'
export { createClient, type Client } from './client'
