import type { ReactNode } from 'react'
import type { Application } from '@coop/contracts'
import { isChangeable } from '@coop/domain'
import { Notice } from '@/components/ui'
import { statusLook } from './applicationLooks'

/** What a member must know before they change an application: that it is closed, or what is asked. */
export function FormNotice({ application }: { application: Application }): ReactNode {
  const { status, question } = application
  if (!isChangeable(status)) {
    const message = `${statusLook(application).label}: this can no longer be changed.`
    return <Notice kind="warning" message={message} />
  }
  return question !== null && <Notice kind="warning" message={`The office asks: ${question}`} />
}
