// A process of its own, so that the models' memory, CPU time and any crash stay apart from the requests.
import type { Day, PrintArea, PrintReading } from '@sklyanka/core'
import { mapValues, round } from 'es-toolkit'
import sharp from 'sharp'
import { openPhoto } from '../photos/redraw'
import { loadModels } from './models'
import { readPrintOnPhoto } from './read-photo'

export interface ReaderTask {
  bytes: Buffer
  today: Day
}
export type ReaderAnswer = PrintReading | 'not_an_image'

sharp.concurrency(1)
const models = loadModels()

async function answer({ bytes, today }: ReaderTask): Promise<ReaderAnswer> {
  const { shrunk, fullSize } = await openPhoto(bytes)
  const decoded = await shrunk
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => undefined)
  if (!decoded) return 'not_an_image'

  const { width, height } = decoded.info
  const { batch, expiry } = await readPrintOnPhoto({ pixels: decoded.data, width, height }, today, await models)
  const atFullSize = ({ angle, ...lengths }: PrintArea) => ({
    ...mapValues(lengths, length => round((length * fullSize.width) / width)),
    angle: round(angle, 1) % 360,
  })
  return {
    ...(batch && { batch: batch.text, batchArea: atFullSize(batch.area) }),
    ...(expiry && { expiry: expiry.text, expiryArea: atFullSize(expiry.area) }),
    photo: fullSize,
  }
}

process.on('message', async (task: ReaderTask) => process.send?.(await answer(task)))
