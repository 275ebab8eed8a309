import { isPassing, isRefusal } from '@/lib/errors'
import { useWrite, type Write, type WriteOptions } from './useWrite'

/**
 * A delete. What is already gone counts as deleted, so one that got no answer is simply sent again:
 * otherwise its screen would turn to "Not found" under a message that it had failed.
 */
export function useRemoval<Input = void>(
  remove: (input: Input) => Promise<unknown>,
  options?: WriteOptions
): Write<Input, void> {
  const attempt = async (input: Input, mayRepeat: boolean): Promise<void> => {
    try {
      await remove(input)
    } catch (error) {
      if (mayRepeat && isPassing(error)) return attempt(input, false)
      if (!isRefusal(error, 'not_found')) throw error
    }
  }
  return useWrite((input: Input) => attempt(input, true), options)
}
