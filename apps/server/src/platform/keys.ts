import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { OperatorError } from './refusal'

const KEY_BYTES = 32

/** The server's one secret, and the separate keys that each use draws from it. */
export class Keys {
  readonly #derived = new Map<string, Buffer>()

  constructor(readonly secret: Buffer) {}

  for(purpose: string): Buffer {
    let key = this.#derived.get(purpose)
    if (!key) {
      key = Buffer.from(hkdfSync('sha256', this.secret, '', purpose, KEY_BYTES))
      this.#derived.set(purpose, key)
    }
    return key
  }

  /** A keyed hash: a stolen database alone does not let short codes be guessed from it. */
  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.for(purpose)).update(text).digest('base64url')
  }

  get fingerprint(): string {
    return this.sign('fingerprint', '')
  }
}

export function sameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)]
  return left.length === right.length && timingSafeEqual(left, right)
}

export function wrongKeyError(keyFile: string): OperatorError {
  return new OperatorError(
    `The key in ${keyFile} is not the one that this database was made with. ` +
      'Point COOP_KEY_FILE at the right key, or restore a backup.'
  )
}

/** Never overwrites: a lost key is lost data. */
export function writeKeyFile(keyFile: string, secret: Buffer): void {
  mkdirSync(dirname(keyFile), { recursive: true, mode: 0o700 })
  writeFileSync(keyFile, `${secret.toString('hex')}\n`, { flag: 'wx', mode: 0o600, flush: true })
}

/** Makes a key only while there is no data that an earlier one protects. */
export function loadKeys(keyFile: string, hasData: boolean): Keys {
  if (!existsSync(keyFile)) {
    if (hasData) {
      throw new OperatorError(
        `The database has a key, but there is none at ${keyFile}. ` +
          'Put it back, point COOP_KEY_FILE at it, or restore a backup.'
      )
    }
    writeKeyFile(keyFile, randomBytes(KEY_BYTES))
  }
  const secret = Buffer.from(readFileSync(keyFile, 'utf8').trim(), 'hex')
  if (secret.length !== KEY_BYTES) throw new OperatorError(`${keyFile} does not hold a key.`)
  return new Keys(secret)
}
