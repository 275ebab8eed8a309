import type { NewApplication, NewDecision, NewNewsItem } from '@coop/contracts'
import { addDays, dateParts } from '@coop/domain'
import sharp from 'sharp'
import {
  addAttachment,
  decideApplication,
  submitApplication,
} from '../../apps/server/src/features/applications/service'
import { addDirector, setDirectorPhoto } from '../../apps/server/src/features/board/service'
import { attachToNews, publishNews } from '../../apps/server/src/features/news/service'
import { todayFor, type Context } from '../../apps/server/src/platform/context'
import type { UploadedFile } from '../../apps/server/src/platform/file-kinds'
import { samplePaper } from './paper'
import { daysAgo } from './timeline'

const olderNews: (NewNewsItem & { age: number })[] = [
  {
    age: 60,
    type: 'news',
    title: 'Your passbook is now on your phone',
    body: 'Every deduction and withdrawal shows under Accounts as soon as the office posts it.\n\nIf a figure looks wrong, send an application and we will look into it.',
  },
  {
    age: 22,
    type: 'news',
    title: 'New office hours',
    body: 'The office is now open from 10:00 to 16:00, Monday to Friday.',
  },
  {
    age: 5,
    type: 'announcement',
    title: 'Please check your nominee',
    body: 'If your nominee has changed, choose Applications, then New, then Nominee change.',
  },
]

async function addNews(admin: Context): Promise<void> {
  for (const { age, ...item } of olderNews) await publishNews(daysAgo(admin, age), item)
  const { id } = await publishNews(daysAgo(admin, 2), {
    type: 'event',
    title: 'Annual general meeting',
    body: 'All members are invited to the school hall. The agenda is attached.\n\nPlease bring your membership card.',
    eventDate: `${addDays(todayFor(admin), 18)}T10:30`,
  })
  const agenda = ['1. Minutes of the last meeting', '2. Audited accounts', '3. Questions']
  await attachToNews(admin, id, samplePaper(admin, 'Agenda', agenda))
}

/** A faceless figure, so that nobody takes it for a real person. */
async function figure(hue: number): Promise<UploadedFile> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="224" height="224">
    <rect width="224" height="224" fill="hsl(${hue}, 70%, 84%)"/>
    <ellipse cx="112" cy="226" rx="82" ry="80" fill="hsl(${hue}, 50%, 36%)"/>
    <circle cx="112" cy="92" r="43" fill="hsl(${hue}, 45%, 52%)"/>
  </svg>`
  return { name: 'figure.png', bytes: await sharp(Buffer.from(drawing)).png().toBuffer() }
}

const positions = ['President', 'Vice-President', 'Secretary', 'Treasurer', 'Director']

async function addBoard(admin: Context): Promise<void> {
  const { year } = dateParts(todayFor(admin))
  for (const [index, position] of positions.entries()) {
    const { id } = await addDirector(admin, {
      name: `Sample ${position}`,
      position,
      // No real number starts with these zeros.
      phone: `+91 00000 0000${index + 1}`,
      email: `${position.toLowerCase()}@example.org`,
      termFrom: `${year - 1}-04-01`,
      termTo: `${year + 2}-03-31`,
    })
    await setDirectorPhoto(admin, id, await figure(215 + index * 65))
  }
}

const decidedApplications: (NewApplication & { age: number; steps: NewDecision[] })[] = [
  {
    age: 45,
    type: 'withdrawal',
    subject: 'School fees',
    details: "Please pay this term's fees from my Thrift Deposit.",
    steps: [{ status: 'under_review' }, { status: 'approved', remark: 'Ready at the office.' }],
  },
  {
    age: 9,
    type: 'address_change',
    subject: 'I have moved',
    details: 'My new address is 12 Sample Road, Riverside.',
    steps: [{ status: 'info_requested', remark: 'Please attach a recent bill in your name.' }],
  },
]

async function addApplications(admin: Context, member: Context): Promise<void> {
  for (const { age, steps, ...application } of decidedApplications) {
    const { id } = await submitApplication(daysAgo(member, age), application)
    for (const [index, step] of steps.entries()) {
      await decideApplication(daysAgo(admin, age - index - 1), id, step)
    }
  }
  const yesterday = daysAgo(member, 1)
  const { id } = await submitApplication(yesterday, {
    type: 'loan',
    subject: 'Roof repair before the rains',
    details: "I would like to repay over 24 months. The builder's estimate is attached.",
  })
  await addAttachment(yesterday, id, samplePaper(admin, 'Estimate', ['Tiles, timber and labour.']))
}

export async function addDemoPortal(admin: Context, member: Context): Promise<void> {
  await addNews(admin)
  await addBoard(admin)
  await addApplications(admin, member)
}
