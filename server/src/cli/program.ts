import { Command, CommanderError } from 'commander'
import { DrizzleQueryError } from 'drizzle-orm'
import type { Context } from '../context'
import { domains } from '../domains'
import { serverVersion } from '../package-files'
import type { RunTask, Terminal } from './terminal'

export function createProgram(terminal: Terminal) {
  return new Command('sklyanka')
    .description('The Sklyanka server. Settings come from the environment.')
    .version(serverVersion)
    .exitOverride()
    .configureOutput({
      writeOut: text => terminal.print(text.trimEnd()),
      writeErr: text => terminal.warn(text.trimEnd()),
    })
}

export function addDomainCommands(program: Command, run: RunTask) {
  for (const domain of domains) domain.commands?.(program, run)
}

function explain(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `The database failed: ${explain(error.cause)}`
  if (error instanceof TypeError && error.stack) return error.stack
  return error instanceof Error ? error.message : String(error)
}

/** Gives the exit code. */
export async function runProgram(program: Command, args: string[], terminal: Terminal) {
  try {
    await program.parseAsync(args, { from: 'user' })
    return 0
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode
    terminal.warn(explain(error))
    return 1
  }
}

export function runHandedCommand(args: string[], terminal: Terminal, context: Context) {
  const program = createProgram(terminal)
  addDomainCommands(program, task => task(context, terminal))
  return runProgram(program, args, terminal)
}
