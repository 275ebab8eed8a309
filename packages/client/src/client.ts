import type { Endpoint } from '@coop/contracts'
import * as resources from './resources'
import { createTransport, type Call, type ClientOptions } from './transport'

type Resource<Group> = {
  [Name in keyof Group]: Group[Name] extends Endpoint ? Call<Group[Name]> : never
}

/** A function for each endpoint: `client.ledger.post({ params: { id }, body })`. */
export type Client = { [Name in keyof typeof resources]: Resource<(typeof resources)[Name]> }

export function createClient(options: ClientOptions): Client {
  const send = createTransport(options)
  const callsOf = (group: Record<string, Endpoint>): object =>
    Object.fromEntries(Object.entries(group).map(([name, to]) => [name, send.bind(null, to)]))
  const client = {}
  for (const name of Object.keys(resources) as (keyof Client)[]) {
    // In the app, a resource's schemas are built when it is first read, and not at start-up.
    let calls: object | undefined
    const get = (): object => (calls ??= callsOf(resources[name]))
    Object.defineProperty(client, name, { get, enumerable: true })
  }
  return client as Client
}
