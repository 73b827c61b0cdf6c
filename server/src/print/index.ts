import { dayAt, MINUTE_MS, printReadingSchema } from '@sklyanka/core'
import { z } from 'zod'
import { perContext } from '../context'
import type { Domain } from '../domain'
import { defineRoute, guest } from '../http'
import { networkOf } from '../http/read-request'
import { printReaderProgram } from '../package-files'
import { createPhotoReceiver } from '../photos/receive'
import { openPhoto, refuseAsNoImage } from '../photos/redraw'
import { createReader } from './reader'

const readerOf = perContext(() => createReader(printReaderProgram))
const receive = createPhotoReceiver()

const readingRoute = defineRoute({
  method: 'post',
  path: '/print-readings',
  summary: 'Read the batch and expiry printed on a pack. An unsure value is left out, and nothing is stored',
  access: guest,
  uploads: { 'multipart/form-data': z.object({ photo: z.file() }) },
  reply: printReadingSchema,
  refusals: {
    413: '`too_large`, in bytes or in pixels',
    415: '`not_an_image`',
    503: '`unavailable` while too many photos are waiting',
  },
  handle(call) {
    const { context, request, response } = call
    const reader = readerOf(context)
    const sender = networkOf(request)
    reader.requireRoom(sender)
    return receive(call, sender, async bytes => {
      const { fullSize } = await openPhoto(bytes)
      const today = dayAt(context.now().getTime(), 'Europe/Moscow')
      const answer = await reader.read({ bytes, today }, sender, () => !response.closed)
      return answer === 'not_an_image' ? refuseAsNoImage() : (answer ?? { photo: fullSize })
    })
  },
})

export const printDomain: Domain = {
  routes: [readingRoute],
  jobs: [
    {
      name: "give back the print reader's memory",
      everyMs: 15 * MINUTE_MS,
      runsOnStop: true,
      run: context => readerOf(context).unload(),
    },
  ],
}
