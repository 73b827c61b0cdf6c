import { doctorReportOf, MINUTE_MS, toInstant } from '@sklyanka/core'
import { wordTrend } from '@/entities/history'
import { measured } from '../../../../test/support/fever-samples'
import { doseTakenAt } from '../../../../test/support/record-samples'
import { momentAt, sampleItem, sampleSchedule } from '../../../../test/support/schedule-samples'
import { reportCsv } from './report-csv'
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

it('says so in the CSV too, in its first row', () => {
  expect(reportCsv(report, '', undefined).split('\r\n')[1]).toMatch(/^;;This phone has not synced yet.*;Warning;$/)
  expect(reportCsv(report, '', toInstant(now))).not.toContain('synced')
})

describe('over two years', () => {
  const schedules = [sampleSchedule({ startDate: '2027-01-11', phases: [{ days: 7 }, { dose: 2 }] })]
  const readings = [measured(120, '20 09:00', { personId: undefined, type: 'pressure', diastolic: 80, text: '=1+1' })]
  const scope = { period: { first: '2025-02-01', last: '2027-01-24' } }
  const long = doctorReportOf(
    { schedules, readings, items: [sampleItem()], doses: [] },
    scope,
    momentAt('2027-01-24 12:00'),
  )
  const text = () =>
    JSON.stringify(reportDocument(long, { patient: '', withLog: false }, undefined)).replace(/\s/g, ' ')

  it('gives each dose of a course with its dates', () => {
    expect(text()).toContain('11.01.2027 – 17.01.2027: 1 tablet at 08:00')
    expect(text()).toContain('18.01.2027 – 24.01.2027: 2 tablets at 08:00')
    expect(text()).toMatch(/2 tablets at 08:00.{0,40}From 18.01.2027/)
  })

  it('names the year under each bar', () => {
    const ticks = wordTrend(long.trend).map(({ tick }) => tick)
    expect([ticks[0], ticks[12]]).toEqual(['02.2025', '02.2026'])
  })

  it('puts a reading between the doses of the CSV, with its figures as numbers', () => {
    expect(reportCsv(long, '', undefined)).toContain(
      "\r\n20.01.2027;09:00;;;;mmHg;;;Diary;;Blood pressure;120;80;;'=1+1\r\n21.01.2027;08:00",
    )
  })
})
