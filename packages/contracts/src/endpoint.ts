import type { Role } from '@coop/domain'
import type { z } from 'zod'

/** The app states its version here, so that a server which it is too old for can say so. */
export const APP_VERSION_HEADER = 'x-app-version'

/** One HTTP call. The server's route, the client's call and the OpenAPI entry all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Under `/api`. Every `:parameter` is an id. */
  path: string
  summary: string
  /** The least role that may call it. */
  access: Role | 'public'
  query?: z.ZodType
  body?: z.ZodType
  /** Takes the multipart field `file`. */
  upload?: true
  /** Takes an `Idempotency-Key` header, which makes a retry safe. */
  idempotent?: true
  /** Is reached by a signed link, in place of a bearer token, and answers with a file. */
  signed?: true
  reply?: z.ZodType
  /** By default 200 with a reply and 204 without. */
  status?: 200 | 201 | 202
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>
export type InputOf<Schema> = Schema extends z.ZodType ? z.input<Schema> : never
export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void

export function defineEndpoints<const Group extends Record<string, Endpoint>>(group: Group): Group {
  return group
}
