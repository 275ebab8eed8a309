import type { ImportKind, importOptionsSchema, NewSociety } from '@coop/contracts'
import { expect } from 'vitest'
import type { z } from 'zod'
import { fileForm } from './uploads'
import { refusalOf, useServer } from './use-server'

export const MEMBERS = 'Membership No.,Name,E-mail\n0073,Zoë Rao,zoe@example.org\n0074,=1+1,N/A'
export const ACCOUNTS =
  'membershipNo,accountNo,schemeName,type,openedOn,openingBalance,balanceDate\n'
export const MOVES = 'accountNo,date,kind,amount,description\n'

type Query = z.input<typeof importOptionsSchema>

/** A server for one test file, and societies on it whose office imports files. */
export async function useOffices() {
  const server = await useServer()

  async function office(details: Partial<NewSociety> = {}) {
    const society = await server.addSociety(details)
    const { api } = society.admin
    const send = (kind: ImportKind, file: string | Buffer, query: Query = {}) =>
      api.imports[kind]({ form: fileForm(`${kind}.csv`, file), query })
    /** Saves a file, giving these answers to its questions in turn. */
    const answering = async (kind: ImportKind, file: string | Buffer, ...values: string[]) => {
      const given: string[] = []
      for (const value of values) {
        const { questions } = await refusalOf(send(kind, file, { answers: given.join() }))
        given.push(`${questions.find(({ answer }) => !answer)?.id}:${value}`)
      }
      return send(kind, file, { answers: given.join() })
    }
    const errorsOf = async (kind: ImportKind, file: string) => {
      const { status, rows } = await refusalOf(send(kind, file))
      expect(status).toBe(422)
      return rows.map(({ line, column, message }) => `${line} ${column}: ${message}`)
    }
    const undo = ({ id }: { id: string | null }) => api.imports.undo({ params: { id: id ?? '' } })
    const accountOf = async (q: string) => (await api.accounts.search({ query: { q } })).items[0]!
    const historyOf = async (accountNo: string) => {
      const { id } = await accountOf(accountNo)
      return (await api.history.transactions({ params: { id } })).items.reverse()
    }
    const balancesOf = async (accountNo: string) =>
      (await historyOf(accountNo)).map((row) => Number(row.balanceAfter))
    return { ...society, api, send, answering, errorsOf, undo, accountOf, historyOf, balancesOf }
  }

  /** With the deposit account TD-0073, which holds 100 on 1 January 2026. */
  async function officeWithAccount(details?: Partial<NewSociety>) {
    const here = await office(details)
    const members = await here.send('members', MEMBERS)
    const row = '0073,TD-0073,Thrift,Deposit,1/1/2020,100,1/1/2026'
    return { ...here, members, accounts: await here.send('accounts', ACCOUNTS + row) }
  }

  return { server, office, officeWithAccount }
}
