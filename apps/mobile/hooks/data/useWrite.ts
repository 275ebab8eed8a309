import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query'
import { messageOf } from '@/lib/errors'
import { toast } from '@/store/overlays'
import { useSession } from '@/store/session'

export interface WriteOptions {
  /** Shown in a toast once the server has answered. */
  done?: string
  /** The queries that it changes, by the start of their keys. By default, all of them. */
  changes?: readonly QueryKey[]
}

export interface Write<Input, Result> {
  /** For a `Form`, which shows the failure itself: rejects when the write fails. */
  save: (input: Input) => Promise<Result>
  /** For a button: shows a failure in a toast, and resolves to whether the write worked. */
  run: (input: Input) => Promise<boolean>
  busy: boolean
}

export function useWrite<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  { done, changes = [[]] }: WriteOptions = {}
): Write<Input, Result> {
  const client = useQueryClient()
  // An answer that comes after sign-out goes nowhere, or its toast would greet the next member.
  const dropIfSignedOut = (): Promise<never> | undefined =>
    useSession.getState().queryClient === client ? undefined : new Promise(() => undefined)
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => write(input),
    // After a failure too: a write that got no answer may have been saved all the same.
    onSettled: () => changes.forEach((queryKey) => void client.invalidateQueries({ queryKey })),
  })
  const save = async (input: Input): Promise<Result> => {
    const result = await mutateAsync(input).finally(dropIfSignedOut)
    if (done !== undefined) toast(done)
    return result
  }
  const run = async (input: Input): Promise<boolean> => {
    try {
      await save(input)
      return true
    } catch (error) {
      toast(messageOf(error), 'error')
      return false
    }
  }
  return { save, run, busy: isPending }
}
