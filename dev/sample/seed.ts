import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { monthOf, type Role } from '@coop/domain'
import { markSeen } from '../../apps/server/src/features/activity/service'
import { listMembers, reissueCode } from '../../apps/server/src/features/members/service'
import { findSociety, updateSociety } from '../../apps/server/src/features/societies/service'
import { todayFor, type Context, type Platform } from '../../apps/server/src/platform/context'
import { found, Refusal } from '../../apps/server/src/platform/refusal'
import { addDemoDocuments } from './documents'
import { correctionStep, historySteps } from './history'
import { depositSteps, runSteps } from './interest'
import { addDemoPortal } from './portal'
import { loanSteps, recoverySteps } from './recovery'
import { actAs, DEMO_CODE, DEMO_PASSWORD, demoPeople, foundDemoSociety } from './society'
import { play, type DemoSpan, type DemoStep } from './timeline'

export interface DemoSignIns {
  societyCode: string
  password: string
  people: readonly { role: Role; username: string }[]
  /** Someone to try Register as. Null once every sample member has registered. */
  pending: { membershipNo: string; activationCode: string } | null
}

const progressFile = (dataDir: string): string => join(dataDir, 'sample-history-until')

/** False for a folder whose first seeding never finished, which is best started again. */
export function isDemoComplete(dataDir: string): boolean {
  return existsSync(progressFile(dataDir))
}

/** What happens as time passes. */
async function stepsIn(admin: Context, span: DemoSpan): Promise<DemoStep[]> {
  return [
    ...(await recoverySteps(admin, span)),
    ...(await historySteps(admin, span)),
    ...(await runSteps(admin, span)),
  ]
}

async function seedFromNothing(platform: Platform): Promise<Context> {
  const scope = await foundDemoSociety(platform)
  const admin = found(await actAs(platform, scope, 'ADMIN'), 'administrator')
  await updateSociety(admin, {
    address: '1 Sample Road, Riverside 000 001',
    registrationNo: 'SAMPLE/123 of 1974',
  })
  const person = async (membershipNo: string): Promise<Context> =>
    found(await actAs(platform, scope, membershipNo), 'member')
  const member = await person(demoPeople[0].membershipNo)
  const memberId = member.caller.member.id
  const today = todayFor(admin)
  // The sample people last looked just before this month's posting, which is then new to them.
  const [lookedOn = today] = [today, `${monthOf(today)}-04`].sort()
  async function look({ clock }: Context): Promise<void> {
    for (const { membershipNo } of demoPeople)
      await markSeen({ ...(await person(membershipNo)), clock })
  }
  await play(admin, [
    ...(await loanSteps(admin, today)),
    ...(await depositSteps(admin, memberId, today)),
    ...(await stepsIn(admin, { after: '', today })),
    correctionStep(memberId, today),
    { date: lookedOn, run: look },
  ])
  await addDemoDocuments(admin, member)
  await addDemoPortal(admin, member)
  return admin
}

async function catchUp(platform: Platform, societyId: string): Promise<Context | null> {
  const admin = await actAs(platform, { societyId }, 'ADMIN')
  if (!admin) return null
  const after = readFileSync(progressFile(platform.settings.dataDir), 'utf8')
  const steps = await stepsIn(admin, { after, today: todayFor(admin) })
  await play(admin, steps).catch((error: unknown) => {
    // Whoever is trying the demo may have emptied an account; their changes come first.
    if (!(error instanceof Refusal)) throw error
  })
  return admin
}

async function invitePendingMember(admin: Context): Promise<DemoSignIns['pending']> {
  const [member] = (await listMembers(admin, { status: 'pending', limit: 1 })).items
  return member ? reissueCode(admin, member.id) : null
}

/** Makes the sample society through the real services, or brings its history up to today. */
export async function seedDemo(platform: Platform): Promise<DemoSignIns> {
  const society = await findSociety(platform.db.read, DEMO_CODE)
  const admin = await (society ? catchUp(platform, society.id) : seedFromNothing(platform))
  if (admin) writeFileSync(progressFile(platform.settings.dataDir), todayFor(admin))
  const pending = admin && (await invitePendingMember(admin))
  return { societyCode: DEMO_CODE, password: DEMO_PASSWORD, people: demoPeople, pending }
}
