import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { generate } from 'selfsigned'
import { SMTPServer, type SMTPServerOptions } from 'smtp-server'

/** A real SMTP server on loopback. By default it has no TLS and asks for no password. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const received: string[] = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('full@') ? new Error('Mailbox is full') : undefined),
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => done(void received.push(mail.replace(/=\r\n/g, '')))),
    ...options,
  })
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  smtp.on('error', () => undefined)
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const { port } = smtp.server.address() as AddressInfo
  const mailsTo = (address: string) => received.filter((mail) => mail.includes(`To: ${address}`))
  return { port, url: `smtp://127.0.0.1:${port}`, mailsTo, stop: () => smtp.close() }
}

/** Signed by itself, so it is trusted only where a test says so. */
export async function certificateFor(host: string) {
  const pem = await generate([{ name: 'commonName', value: host }], {
    keyType: 'ec',
    algorithm: 'sha256',
  })
  return { cert: pem.cert, key: pem.private }
}
