import { once } from 'node:events'
import { connect, createServer, Socket, type AddressInfo } from 'node:net'
import { TLSSocket } from 'node:tls'
import { createTransport } from 'nodemailer'
import pg from 'pg'
import { describe, expect, onTestFinished, test } from 'vitest'
import { connectionOptions } from '../../src/platform/database/postgres'
import { smtpOptions } from '../../src/platform/mail'
import { certificateFor, startMailServer } from '../mail-server'

// The URLs name other machines, but each client is handed a socket that leads to loopback.

const certificate = await certificateFor('other.invalid')

describe('mail', () => {
  async function send(url: string, offersTls = false) {
    const smtp = await startMailServer(offersTls ? { ...certificate, disabledCommands: [] } : {})
    onTestFinished(smtp.stop)
    const connection = connect(smtp.port, '127.0.0.1')
    await once(connection, 'connect')
    const letter = { from: 'a@example.org', to: 'b@example.org', text: 'A code' }
    await createTransport({ ...smtpOptions(url), connection }).sendMail(letter)
    return smtp.mailsTo(letter.to)
  }

  test('to another machine needs TLS and a certificate that is trusted', async () => {
    await expect(send('smtp://other.invalid')).rejects.toThrow(/STARTTLS/)
    await expect(send('smtp://other.invalid', true)).rejects.toThrow(/certificate/)
  })

  test.each([
    'smtp://localhost',
    'smtp://[::1]',
    'smtp://other.invalid?requireTLS=false',
    'smtp://other.invalid?ignoreTLS=true',
  ])('to %s may go in clear', async (url) => {
    expect(await send(url)).toHaveLength(1)
  })
})

describe('PostgreSQL', () => {
  const TLS_REQUEST_BYTES = 8

  /** How far a client gets with a listener that plays only the start of the protocol. */
  async function outcomeOf(url: string, offersTls = false) {
    let spokeInClear = false
    const listener = createServer((socket) =>
      socket.once('data', (first) => {
        spokeInClear = first.length > TLS_REQUEST_BYTES
        if (spokeInClear) return void socket.end()
        if (!offersTls) return void socket.end('N')
        socket.write('S')
        new TLSSocket(socket, { ...certificate, isServer: true }).on('error', () => undefined)
      })
    )
    await once(listener.listen(0, '127.0.0.1'), 'listening')
    onTestFinished(() => void listener.close())
    const socket = new Socket()
    const { port } = listener.address() as AddressInfo
    socket.connect = socket.connect.bind(socket, port, '127.0.0.1', () => undefined)
    const client = new pg.Client({ ...connectionOptions(url), stream: () => socket })
    const failure = await client.connect().catch(String)
    return spokeInClear ? 'in clear' : failure
  }

  test.each(['postgres://coop@other.invalid/coop', 'postgres://coop@localhost?host=other.invalid'])(
    'at %s needs TLS and a certificate that is trusted',
    async (url) => {
      expect(await outcomeOf(url)).toMatch(/does not support SSL/)
      expect(await outcomeOf(url, true)).toMatch(/certificate/)
    }
  )

  test.each([
    'postgres://coop@127.0.0.1/coop',
    'postgres://coop@/coop?host=/run/postgresql',
    'postgres://coop@other.invalid/coop?sslmode=disable',
  ])('at %s may be reached in clear', async (url) => {
    expect(await outcomeOf(url)).toBe('in clear')
  })
})
