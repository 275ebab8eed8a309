#!/usr/bin/env node
import { program } from 'commander'
import { serve } from './commands/serve'
import { readSettings } from './platform/settings'

program.name('coop-portal')
program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(readSettings(process.env)))

await program.parseAsync()
