#!/usr/bin/env node
import { program } from 'commander'
import { version } from '../package.json'
import type { SocietyOptions } from './commands/society-create'

// Each command is loaded only when it runs, so that none waits for another's libraries.

program
  .name('coop-portal')
  .description('Savings accounts for the members of a cooperative society.')
  .version(version)
  .showHelpAfterError('Add --help to see what a command takes.')
  .addHelpText(
    'after',
    '\nSettings are environment variables, such as PORT and COOP_DATA_DIR. See docs/operator.md.'
  )

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./commands/serve')).serve())

program
  .command('society')
  .description('manage societies')
  .command('create')
  .description('create a society and its first administrator')
  .requiredOption('--code <code>', 'what members type to sign in: 6 to 10 letters or digits')
  .requiredOption('--name <name>', "the society's name")
  .requiredOption('--currency <code>', 'such as INR')
  .requiredOption('--locale <locale>', 'how amounts and dates are written, such as en-IN')
  .requiredOption('--time-zone <zone>', 'such as Asia/Kolkata')
  .requiredOption('--admin-name <name>', "the administrator's full name")
  .requiredOption('--admin-username <name>', 'what the administrator signs in with')
  .option('--admin-email <address>', 'where to send a code for a forgotten password')
  .option('--year-starts <month>', 'the first month of the financial year, 1 to 12', '1')
  .option('--password-stdin', 'read the password from standard input instead of asking')
  .action(async (options: SocietyOptions) =>
    (await import('./commands/society-create')).societyCreate(options)
  )

program
  .command('admin')
  .description('manage administrators')
  .command('reset')
  .description("end an administrator's sign-in and print a new activation code")
  .requiredOption('--code <code>', "the society's code")
  .requiredOption('--username <name>', "the administrator's username")
  .action(async (options: { code: string; username: string }) =>
    (await import('./commands/admin-reset')).adminReset(options)
  )

program
  .command('backup <file>')
  .description('write everything to one encrypted file, and check that it restores')
  .option('--passphrase-stdin', 'read the passphrase from standard input instead of asking')
  .action(async (file: string, options: { passphraseStdin?: boolean }) =>
    (await import('./commands/backup')).backup(file, options)
  )

program
  .command('restore <file>')
  .description('bring a backup back into an empty data folder or database')
  .option('--passphrase-stdin', 'read the passphrase from standard input instead of asking')
  .action(async (file: string, options: { passphraseStdin?: boolean }) =>
    (await import('./commands/restore')).restore(file, options)
  )

program
  .command('verify')
  .description('check the database, every balance and every stored file')
  .action(async () => (await import('./commands/verify')).verify())

try {
  await program.parseAsync()
} catch (error) {
  console.error((await import('./commands/support/explain')).explain(error))
  process.exitCode = 1
}
