export { CommandError } from '../command-error'
export type { RunTask, Terminal } from './terminal'
