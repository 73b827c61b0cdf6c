import { doctorReportOf, MINUTE_MS, toInstant } from '@sklyanka/core'
import { doseTakenAt } from '../../../../test/support/record-samples'
import { reportDocument } from './report-document'

const doses = [doseTakenAt(600), doseTakenAt(660, { scheduleId: undefined, amount: 1 })]
const day = doses[0].dueAt.slice(0, 10)
const now = Date.parse(doses[1].dueAt)
const period = { first: day, last: day }
const report = doctorReportOf({ doses, schedules: [], items: [] }, { period }, { now, zone: 'UTC' })

const textAfterSyncAt = (lastSyncedAt?: string) =>
  JSON.stringify(reportDocument(report, { patient: '', withLog: false }, lastSyncedAt))

it('tells the doctor when the phone may lack doses marked on another', () => {
  expect(textAfterSyncAt()).toContain('has not synced yet')
  expect(textAfterSyncAt(toInstant(now - 180 * MINUTE_MS))).toContain('last synced on')
  expect(textAfterSyncAt(toInstant(now - MINUTE_MS))).not.toContain('synced')
})

it('gives the whole of the heaviest day beside its as-needed part', () => {
  expect(textAfterSyncAt()).toContain('With scheduled doses: 3')
})
