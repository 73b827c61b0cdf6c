#!/usr/bin/env node
import { runCommandLine } from './cli/command-line'
import { processTerminal } from './cli/terminal'

// The database, its backups and the control socket are for the owner alone.
process.umask(0o077)

void runCommandLine(process.argv.slice(2), process.env, processTerminal()).then(exitCode => {
  process.exitCode = exitCode
})
