import { readFileSync } from 'node:fs'
import { asNeededDose, type DoseDraft, skippedDose, takenDose, timelineBetween } from '@sklyanka/core'
import { extractText } from 'unpdf'
import { momentAt, sampleItem, sampleSchedule } from '../../support/schedule-samples'
import { inJanuary, openToday, pressButton } from './doses'
import type { Phone } from './phone'

const instantOf = (dayAndTime: string) => new Date(inJanuary(dayAndTime)).toISOString()

const items = [sampleItem(), sampleItem({ id: 'syrup', customName: 'Syrupin', unit: 'ml' })] as const
const schedule = sampleSchedule({ startDate: '2026-12-21', times: ['08:00', '20:00'] })

function storedDoses(): DoseDraft[] {
  const sources = { schedules: [schedule], items, doses: [] }
  const answered = timelineBetween(sources, '2026-12-28', '2027-01-06', momentAt('2027-01-07 09:00')).map(
    ({ day, time, dose }) => {
      if (`${day} ${time}` === '2027-01-05 20:00') return skippedDose(dose, dose.dueAt)
      return takenDose(dose, dose.dueAt, {
        takenAt: `${day} ${time}` === '2027-01-02 20:00' ? instantOf('03 00:20') : dose.dueAt,
      })
    },
  )
  const takenAt = instantOf('05 13:10')
  return [...answered, asNeededDose({ id: 'extra', item: items[1], amount: 2.5, takenAt }, takenAt)]
}

/**
 * Today at 09:00 on 7 January, with Testolin due twice a day since 21 December. The first week has no records at all.
 * Of the 20 doses since, one was skipped, and this morning's is pending. Syrupin was taken once, as needed.
 */
export async function openWithHistory(phone: Phone) {
  await openToday(phone, { at: '07 09:00', items: [...items], schedules: [{ ...schedule, remind: false }] })
  await phone.call(
    'commitChanges',
    storedDoses().map(save => ({ kind: 'doses', save })),
  )
}

/** Someone else, who has missed every 06:00 dose of each medicine since `startDate`. */
export const addRelative = (phone: Phone, name: string, medicines: string[], startDate = '2027-01-04') =>
  phone.call('commitChanges', [
    { kind: 'people', save: { id: 'relative', name, tint: 'purple' } },
    ...medicines.flatMap((customName, index) => {
      const id = `theirs-${index}`
      const plan = { id, itemId: id, personId: 'relative', times: ['06:00'], startDate, remind: false }
      return [
        { kind: 'cabinet', save: sampleItem({ id, customName }) },
        { kind: 'schedules', save: sampleSchedule(plan) },
      ]
    }),
  ])

/** Presses a button that shares a file. `copyPath` keeps the file, for a person to look at. */
export async function sharedFile(phone: Phone, button: string | RegExp, copyPath?: string) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), pressButton(phone, button)])
  if (copyPath) await download.saveAs(copyPath)
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) }
}

export const pagesOf = async ({ bytes }: { bytes: Buffer }) =>
  (await extractText(new Uint8Array(bytes))).text.map(page => page.replace(/\s+/g, ' '))
