import { text } from 'node:stream/consumers'
import password from '@inquirer/password'
import { z } from 'zod'
import { OperatorError } from '../../platform/refusal'

export const passphraseRules = z.string().min(8, 'A passphrase has at least 8 characters')

interface SecretRequest {
  name: 'password' | 'passphrase'
  fromStdin: boolean | undefined
  /** Given for a secret that is being chosen, which is then asked for twice. */
  rules?: z.ZodType<string>
}

async function ask({ name, rules }: SecretRequest): Promise<string> {
  if (!process.stdin.isTTY) {
    throw new OperatorError(`There is no terminal to ask on. Pipe it in, with --${name}-stdin.`)
  }
  const secret = await password({
    message: rules ? `Choose a ${name}:` : `Enter the ${name}:`,
    validate: (typed) => rules?.safeParse(typed).error?.issues[0]?.message ?? true,
  })
  if (rules && secret !== (await password({ message: 'Type it again:' }))) {
    throw new OperatorError(`The two ${name}s differ. Nothing was changed.`)
  }
  return secret
}

/** The secret in a file or a pipe, without the line break that ends it. */
export function secretIn(given: string, rules?: z.ZodType<string>): string {
  const secret = given.replace(/\r?\n$/, '')
  const fault = rules?.safeParse(secret).error?.issues[0]
  if (fault) throw new OperatorError(fault.message)
  return secret
}

/** Never an argument, since other users of the machine can read those. */
export async function readSecret(request: SecretRequest): Promise<string> {
  return request.fromStdin ? secretIn(await text(process.stdin), request.rules) : ask(request)
}
