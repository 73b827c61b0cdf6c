import { useState } from 'react'
import { type TransferProblem, transferProblemOf } from './problems'
import type { OnProgress } from './write-archive'

export function useTask() {
  const [progress, setProgress] = useState<number>()
  const [problem, setProblem] = useState<TransferProblem>()

  async function run(work: (onProgress: OnProgress) => Promise<unknown>) {
    setProblem(undefined)
    setProgress(0)
    await work(setProgress).catch(error => setProblem(transferProblemOf(error)))
    setProgress(undefined)
  }

  return { run, progress, problem, isRunning: progress !== undefined }
}
export type Task = ReturnType<typeof useTask>
