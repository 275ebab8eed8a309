import { router } from 'expo-router'
import { confirm, toast } from '@/components/ui'
import type { Write } from '@/hooks/data/useWrite'
import { isRefusal, messageOf } from '@/lib/errors'

interface Removal {
  name: string
  remove: Write<void, void>
  /** The list to go back to. */
  list: string
  /** What can be done with something that has history, unless it has been done already. */
  instead?: { label: string; run: () => Promise<void>; note?: string }
}

/** Asks, deletes, and where history forbids that, offers the gentler way. */
export async function deleteOrOffer({ name, remove, list, instead }: Removal): Promise<void> {
  const question = { title: `Delete ${name}?`, message: 'This can’t be undone.' }
  if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return
  try {
    await remove.save()
    toast(`${name} deleted`)
    router.dismissTo(list)
  } catch (error) {
    if (!isRefusal(error, 'has_history')) toast(messageOf(error), 'error')
    else if (!instead) toast(`${name} can’t be deleted, because the history must be kept`, 'error')
    else {
      const message = error.message + (instead.note ?? '')
      if (
        await confirm({ title: 'The history must be kept', message, confirmLabel: instead.label })
      )
        await instead.run()
    }
  }
}
