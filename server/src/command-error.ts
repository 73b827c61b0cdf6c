/** A failure that the operator can act on. The command line prints its message alone and exits with 1. */
export class CommandError extends Error {}
