import { logFailure } from '@/shared/events'
import { DiskFullError } from '@/shared/files'
import { DocumentTooLargeError } from '@/shared/sharing'
import { DamagedZipError, NotZipError } from '@/shared/zip'

export type TransferProblem = 'notOurs' | 'damaged' | 'newer' | 'tooLarge' | 'notSynced' | 'diskFull' | 'failed'

export class TransferError extends Error {
  constructor(readonly problem: TransferProblem) {
    super(problem)
  }
}

export function refuse(problem: TransferProblem): never {
  throw new TransferError(problem)
}

export function transferProblemOf(error: unknown): TransferProblem {
  if (error instanceof TransferError) return error.problem
  if (error instanceof NotZipError) return 'notOurs'
  if (error instanceof DamagedZipError) return 'damaged'
  if (error instanceof DocumentTooLargeError) return 'tooLarge'
  if (error instanceof DiskFullError) return 'diskFull'
  logFailure(error)
  return 'failed'
}
