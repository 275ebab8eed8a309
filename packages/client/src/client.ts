import type { Endpoint } from '@coop/contracts'
import * as resources from './resources'
import { createTransport, type Call, type ClientOptions } from './transport'

type Resource<Group> = {
  [Name in keyof Group]: Group[Name] extends Endpoint ? Call<Group[Name]> : never
}

/** A function for each endpoint: `client.ledger.post({ params: { id }, body })`. */
export type Client = { [Name in keyof typeof resources]: Resource<(typeof resources)[Name]> }

function mapValues<From, To>(
  source: Record<string, From>,
  convert: (value: From) => To
): Record<string, To> {
  return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, convert(value)]))
}

export function createClient(options: ClientOptions): Client {
  const send = createTransport(options)
  return mapValues<Record<string, Endpoint>, unknown>(resources, (group) =>
    mapValues(group, (endpoint) => send.bind(null, endpoint))
  ) as Client
}
