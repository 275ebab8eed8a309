import {
  APP_VERSION_HEADER,
  type Endpoint,
  type InputOf,
  type ParamsOf,
  type ReplyOf,
} from '@coop/contracts'
import { create, type AxiosResponse } from 'axios'
import { ApiError } from './api-error'

export interface ClientOptions {
  /** The server's origin, without `/api`. Empty in a browser served by the same server. */
  serverUrl: string
  /** A server refuses every call from a version that cannot read its replies. */
  appVersion?: string
  getToken?: () => string | null
  /** The server has said that the session behind this token is over. */
  onSessionEnded?: (ended: { token: string; disabled: boolean; wasReset: boolean }) => void
  /** A call for the board or the office was refused, so the caller's role may have changed. */
  onRoleRefused?: () => void
}

interface CallOptions {
  signal?: AbortSignal
  idempotencyKey?: string
  /** For an upload: a form with the field `file`. */
  form?: FormData
  /** The share of the upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void
  timeoutMs?: number
}

export type CallInput<E extends Endpoint> = CallOptions &
  (keyof ParamsOf<E> extends never ? unknown : { params: ParamsOf<E> }) &
  (E extends { query: infer Query } ? { query?: InputOf<Query> } : unknown) &
  (E extends { body: infer Body } ? { body: InputOf<Body> } : unknown)

export type Call<E extends Endpoint> = (
  ...input: object extends CallInput<E> ? [CallInput<E>?] : [CallInput<E>]
) => Promise<ReplyOf<E>>

type AnyInput = CallOptions & { params?: Record<string, string>; query?: unknown; body?: unknown }

export type Send = (endpoint: Endpoint, input?: AnyInput) => Promise<unknown>

const READ_TIMEOUT_MS = 20_000
// A write may queue behind a large import.
const WRITE_TIMEOUT_MS = 60_000
const UPLOAD_TIMEOUT_MS = 600_000

function timeoutFor(endpoint: Endpoint): number {
  if (endpoint.upload) return UPLOAD_TIMEOUT_MS
  return endpoint.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS
}

function readReply(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  if (status >= 300) throw ApiError.fromReply(status, data)
  if (!endpoint.reply) {
    if (data) throw ApiError.fromReply(502, null)
    return undefined
  }
  const reply = endpoint.reply.safeParse(data)
  if (!reply.success) throw ApiError.fromReply(502, null)
  return reply.data
}

export function createTransport(options: ClientOptions): Send {
  const { serverUrl, appVersion, getToken, onSessionEnded, onRoleRefused } = options
  const http = create({ baseURL: `${serverUrl}/api`, validateStatus: null })

  return async (endpoint, input = {}) => {
    const token = endpoint.access === 'public' ? null : getToken?.()
    const { params, onProgress } = input
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent(params?.[name] ?? '')
        ),
        params: input.query,
        data: input.form ?? input.body,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          [APP_VERSION_HEADER]: appVersion,
          'Idempotency-Key': input.idempotencyKey,
          'Content-Type': input.form ? 'multipart/form-data' : !!input.body && 'application/json',
        },
        signal: input.signal,
        timeout: input.timeoutMs ?? timeoutFor(endpoint),
        onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      })
      .catch(() => {
        throw ApiError.noAnswer()
      })

    if (token && response.status === 401) {
      const { code, current } = ApiError.fromReply(401, response.data)
      const disabled = code === 'member_disabled'
      const wasReset = current.status === 'pending'
      if (disabled || code === 'session_ended') onSessionEnded?.({ token, disabled, wasReset })
    }
    if (token && response.status === 403 && endpoint.access !== 'member') onRoleRefused?.()
    return readReply(endpoint, response)
  }
}
