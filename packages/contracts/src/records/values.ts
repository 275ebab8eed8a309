import { z } from 'zod'

/** In replies: "1234.50", "2026-03-31", and an ISO 8601 instant. */
export const moneyValue = z.string().regex(/^-?\d+\.\d\d$/)
export const dateValue = z.string()
export const instantValue = z.string()
