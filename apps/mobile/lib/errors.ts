import { ApiError } from '@coop/client'

/** The server says that this is not there, or not for this member, so no cached copy is shown. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 403)
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.'
}

/** For work that the app can do without, such as keeping a cache. */
export function warn(error: unknown): void {
  console.warn(error)
}

export function isRefusal(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code
}

/** No answer came, or the server failed: trying again may work. */
export function isPassing(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500)
}
