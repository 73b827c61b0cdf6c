import { MAX_PHOTO_BYTES, printReadingSchema } from '@sklyanka/core'
import { drawFlap } from '../../dev/flaps'
import { outcomeOf } from '../support/http-client'
import { smallJpeg } from '../support/pictures'
import { printForm } from '../support/print'
import { describeContract } from './backends'

describeContract('print readings', backend => {
  const send = (photo: Buffer | string) => backend.guest.post('/print-readings', printForm(photo))

  it('gives a guest the batch and expiry, each with its area', async () => {
    const print = { batch: 'A1217', expiry: '2028-08-30' }
    backend.fake?.print.willRead(print)
    const { body } = await send(await drawFlap({ gtin: '9520000000011', ...print }))
    expect(printReadingSchema.required().parse(body)).toMatchObject(print)
  })

  it('gives only the size of a blank photo', async () => {
    expect((await send(await smallJpeg())).body).toEqual({ photo: expect.anything() })
  })

  it('refuses what is no image, too large or missing', async () => {
    expect(outcomeOf(await send('Серия 010325'))).toBe('415 not_an_image')
    expect(outcomeOf(await send(Buffer.alloc(MAX_PHOTO_BYTES + 100_000)))).toBe('413 too_large')
    expect(outcomeOf(await backend.guest.post('/print-readings', new FormData()))).toBe('400 invalid_request')
  })
})
