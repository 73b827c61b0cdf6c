import fc from 'fast-check'
import { jpegClaiming, plainPicture } from '../../../test/support/pictures'
import { SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { readRecord } from '../sync'
import { isStoredPhoto } from './image-header'
import { prescriptionFormSchema, prescriptionFormValuesOf, prescriptionFromForm } from './prescription-form'
import { listPrescriptions } from './prescriptions'
import { photoFileName } from './refs'

const paper = SAMPLE_RECORDS.prescriptions
const anyText = fc.string({ unit: 'binary', maxLength: 128 })

describe('photoFileName', () => {
  const nameOf = (recordId: string, id: string) => photoFileName({ kind: 'prescriptions', recordId, id })

  it('is a short, plain name whatever the ids', () => {
    fc.assert(fc.property(anyText, anyText, (recordId, id) => /^[a-z\d_~-]{1,200}\.jpg$/.test(nameOf(recordId, id))))
  })

  it('tells apart ids that a file system would confuse', () => {
    const ids = ['a', 'A', 'a ', './a', '../a', 'a_a', 'а', 'a.jpg']
    const names = ids.flatMap(recordId => ids.map(id => nameOf(recordId, id)))
    expect(new Set(names).size).toBe(names.length)
  })
})

describe('isStoredPhoto', () => {
  it.each([
    [1600, 1200, true],
    [1, 1600, true],
    [1601, 10, false],
    [10, 1601, false],
  ])('of %i by %i pixels is %s', async (width, height, expected) => {
    const picture = () => plainPicture(width, height)
    for (const file of [picture().png(), picture().withMetadata().jpeg(), picture().jpeg({ progressive: true })])
      expect(isStoredPhoto(await file.toBuffer())).toBe(expected)
  })

  it('refuses a huge picture cut off anywhere, and bytes that are no picture', async () => {
    for (const file of [await jpegClaiming(9000, 9000), await plainPicture(9000, 1).png().toBuffer()])
      for (let end = 0; end < file.length; end++) expect(isStoredPhoto(file.subarray(0, end))).toBe(false)
    fc.assert(fc.property(fc.uint8Array(), bytes => !isStoredPhoto(bytes)))
  })
})

describe('listPrescriptions', () => {
  const papers = [
    { ...paper, id: 'expired', issuedOn: '2027-01-05', validUntil: '2027-01-06' },
    { ...paper, id: 'undated', issuedOn: '2020-01-01', doctorSpecialty: 'Лор', note: 'Зелёнка' },
    { ...paper, id: 'last day', issuedOn: '2027-01-01', validUntil: '2027-01-07' },
  ]
  const idsFor = (query?: string) => listPrescriptions(papers, '2027-01-07', query).map(({ id }) => id)

  it('puts expired ones last', () => expect(idsFor()).toEqual(['last day', 'undated', 'expired']))
  it('finds words of any field', () => expect(idsFor('зеленка лор')).toEqual(['undated']))
})

it('lets through the form only prescriptions that can be saved', () => {
  const day = fc.constantFrom('2027-01-01', '2027-01-07')
  const text = fc.oneof(anyText, fc.constantFrom(' ', '\0'))
  const fields = { title: text, note: text, issuedOn: day, validUntil: day, photoPaths: fc.subarray(['a', 'b']) }
  fc.assert(
    fc.property(fc.record(fields), entered => {
      const values = { ...prescriptionFormValuesOf({}, '2027-01-07'), ...entered }
      const reading = readRecord('prescriptions', { id: 'id', ...prescriptionFromForm(values) }, paper.updatedAt)
      expect(prescriptionFormSchema(String).safeParse(values).success).toBe('record' in reading)
    }),
  )
})
