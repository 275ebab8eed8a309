import { useRef } from 'react'
import { ApiError } from '@coop/client'
import type { Values } from '@coop/contracts'
import { changedFields } from '@/lib/changedFields'
import { isRefusal } from '@/lib/errors'
import { isPicked, type FormFile } from '@/lib/pickedFile'

type Guard<Item> = <Body extends object>(
  body: Body,
  send: (changes: Partial<Body> & { seen?: Values }) => Promise<Item>
) => Promise<Item>

const pick = (from: object, names: string[]): Values =>
  Object.fromEntries(Object.entries(from).filter(([name]) => names.includes(name)))

/**
 * For a form that edits `item`, which a colleague may be editing too. It sends only what was changed
 * here, with what that was changed from. Once a conflict has been shown, the next save goes through.
 * Any change to a `watched` field is a conflict, whether or not this form changes it too.
 */
export function useGuardedUpdate<Item extends object>(
  item: Item | undefined,
  watched: (keyof Item & string)[] = []
): Guard<Item> {
  const seen = useRef(item)
  // A try that got no answer may have been saved, so a field that is then put back is still sent.
  const tried = useRef<string[]>([])
  return async (body, send) => {
    const known = seen.current
    if (!known) return send(body)
    const names = [...new Set([...tried.current, ...Object.keys(changedFields(known, body))])]
    tried.current = names
    try {
      const changes = pick(body, names) as Partial<typeof body>
      const saved = await send({ ...changes, seen: pick(known, [...names, ...watched]) })
      seen.current = { ...known, ...pick(saved, [...names, ...watched]) }
      return saved
    } catch (error) {
      if (isRefusal(error, 'stale_version')) seen.current = { ...known, ...error.current }
      throw error
    }
  }
}

const FILE_CHANGED =
  'The text is saved, but the file was changed after you opened this form. Save again to keep your own choice.'

/**
 * The same for a record's one file, which is saved after its text. Given whether the form holds a
 * saved, a new or no file, and the file that the record has now, it tells whether to write it.
 */
export function useFileGuard(
  opened: string | null
): (file: FormFile | null, current: string | null) => boolean {
  const seen = useRef(opened)
  const ours = useRef(false)
  return (file, current) => {
    const changed = file ? isPicked(file) : seen.current !== null || ours.current
    if (!changed) return false
    const stale = !ours.current && current !== null && current !== seen.current
    ours.current = true
    if (stale) throw new ApiError(409, { code: 'stale_version', message: FILE_CHANGED })
    return true
  }
}
