import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { choice, clearable, dateField, emailField, line, phoneField, seenField } from './fields'
import { pageOf, pageQuerySchema } from './paging'
import { dateValue } from './records/values'

const directorSchema = z.object({
  id: z.string(),
  name: z.string(),
  position: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** A `data:` address of a few kilobytes, so that it is there wherever the list is. */
  photo: z.string().nullable(),
  termFrom: dateValue,
  termTo: dateValue.nullable(),
  sortOrder: z.int(),
})
export type Director = z.infer<typeof directorSchema>

const detailsSchema = z.object({
  name: line('Name', 120),
  position: line('Position', 80),
  phone: clearable(phoneField),
  email: clearable(emailField),
  termFrom: dateField,
  termTo: clearable(dateField),
  /** Lower comes first. A new director goes last unless this is given. */
  sortOrder: z.int('Give the order as a whole number').min(0).max(1_000_000).optional(),
})

export const TERM_BACKWARDS = 'The term ends before it starts'

export function isTermInOrder(term: { termFrom: string; termTo?: string | null }): boolean {
  return !term.termTo || term.termFrom <= term.termTo
}

export const newDirectorSchema = detailsSchema.refine(isTermInOrder, {
  path: ['termTo'],
  error: TERM_BACKWARDS,
})
export type NewDirector = z.infer<typeof newDirectorSchema>

const directorChangesSchema = detailsSchema.extend({ seen: seenField }).partial()
export type DirectorChanges = z.infer<typeof directorChangesSchema>

const directorMoveSchema = z.object({ direction: choice(['up', 'down']) })
export type DirectorMove = z.infer<typeof directorMoveSchema>

export const boardEndpoints = defineEndpoints({
  list: {
    method: 'GET',
    path: '/board',
    summary: 'The board of directors, in order',
    access: 'member',
    query: pageQuerySchema,
    reply: pageOf(directorSchema),
  },
  get: {
    method: 'GET',
    path: '/board/:id',
    summary: 'One director',
    access: 'member',
    reply: directorSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/board',
    summary: 'Add a director',
    access: 'admin',
    idempotent: true,
    body: newDirectorSchema,
    reply: directorSchema,
    status: 201,
  },
  update: {
    method: 'PATCH',
    path: '/admin/board/:id',
    summary: "Change a director's details",
    access: 'admin',
    body: directorChangesSchema,
    reply: directorSchema,
  },
  move: {
    method: 'POST',
    path: '/admin/board/:id/move',
    summary: 'Move a director one place up or down the list',
    access: 'admin',
    body: directorMoveSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/board/:id',
    summary: 'Delete a director',
    access: 'admin',
  },
  setPhoto: {
    method: 'PUT',
    path: '/admin/board/:id/photo',
    summary: "Set a director's photo from a JPEG, PNG or WebP file",
    access: 'admin',
    upload: true,
    reply: directorSchema,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/admin/board/:id/photo',
    summary: "Remove a director's photo",
    access: 'admin',
  },
})
