import fc from 'fast-check'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { anyMoment, anySchedule, momentAt, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { mapRecordKinds } from '../sync'
import { judgeDoses, quietUntil } from './care-alerts'
import { invitationQrText, printedInvitationCode, readInvitationCode, readInvitationQr } from './invitation-code'
import { unremindedPeople } from './members'
import { asFoundedBy, recordsToMove } from './move-records'

const NO_RECORDS = mapRecordKinds(() => [])

describe('an invitation code', () => {
  it('is read however it is spaced, and out of a pasted message', () => {
    const anyGap = fc.constantFrom('', ' ', '-', ' – ', '\u00a0', '.')
    fc.assert(
      fc.property(fc.stringMatching(/^\d{15}$/), anyGap, (code, gap) => {
        const message = `[12:30] Код: ${printedInvitationCode(code).replaceAll(' ', gap)}\n48 часов`
        expect([readInvitationCode(message), readInvitationQr(invitationQrText(code))]).toEqual([code, code])
      }),
    )
  })

  it.each(['', '12345 12345 1234', '12345 12345 123456', '010460000000001221ABC'])('is not found in "%s"', text => {
    expect([readInvitationCode(text), readInvitationQr(text)]).toEqual([undefined, undefined])
  })
})

describe("a carer's alert", () => {
  it('finds nothing new before the time that it names for the next look', () => {
    fc.assert(
      fc.property(anySchedule, anyMoment, fc.integer({ min: 5, max: 360 }), (schedule, moment, delayMinutes) => {
        const judgeAt = (now: number) =>
          judgeDoses({ schedules: [schedule], doses: [] }, { personId: '', delayMinutes }, { ...moment, now })
        const { unconfirmed, nextAt } = judgeAt(moment.now)
        expect(nextAt).toBeGreaterThan(moment.now)
        expect(unconfirmed).toEqual(expect.arrayContaining(judgeAt(nextAt - 1).unconfirmed))
      }),
    )
  })

  it.each([
    ['23:00', '07:00', '23:00', '2027-01-08 07:00'],
    ['23:00', '07:00', '06:59', '2027-01-07 07:00'],
    ['23:00', '07:00', '07:00', undefined],
    ['13:00', '15:00', '14:00', '2027-01-07 15:00'],
    ['13:00', '13:00', '13:00', undefined],
  ])('with quiet hours from %s to %s waits at %s until %s', (from, until, time, end) => {
    const alert = { personId: '', delayMinutes: 30, quietHours: { from, until } }
    expect(quietUntil(alert, momentAt(`2027-01-07 ${time}`))).toBe(end && momentAt(end).now)
  })
})

it("warns of a person whose reminders ring on nobody's phone, while they have any to come", () => {
  const schedules = [
    sampleSchedule(),
    sampleSchedule({ personId: 'mum' }),
    sampleSchedule({ personId: 'quiet', remind: false }),
    sampleSchedule({ personId: 'well', endDate: '2027-01-08' }),
  ]
  expect(unremindedPeople({ members: [{ ringsFor: [''] }] }, schedules, momentAt('2027-02-01 12:00'))).toEqual(['mum'])
})

describe('records that change household', () => {
  const own = {
    ...NO_RECORDS,
    people: [SAMPLE_RECORDS.people, { ...SAMPLE_RECORDS.people, id: 'aunt', name: 'Aunt' }],
    cabinet: [sampleItem({ placeId: 'dacha' }), sampleItem({ id: 'private' })],
    schedules: [sampleSchedule(), sampleSchedule({ id: 'childs', personId: 'child' })],
    doses: [doseTakenAt(1, { itemId: 'former' }), doseTakenAt(2, { scheduleId: undefined, itemId: 'private' })],
  }

  it('stay with their people, and take along nothing that was not chosen', () => {
    const moved = recordsToMove(own, {
      itemIds: ['pack'],
      prescriptionIds: [],
      stock: new Map([['pack', 7]]),
      countedAt: minutesLater(5),
      me: 'boris',
      peopleThere: [{ ...SAMPLE_RECORDS.people, id: 'same-child', name: 'CHILD' }],
    })
    expect(moved).toMatchObject({
      people: [],
      cabinet: [{ id: 'pack', counted: 7 }],
      schedules: [{ personId: 'boris' }, { personId: 'same-child' }],
      doses: [{ id: 'dose-1', personId: 'boris' }],
    })
    expect(JSON.stringify(moved)).not.toMatch(/private|former|dacha|Aunt/)
  })

  it("do not make the founder's doses those of the member who exports them", () => {
    const exported = asFoundedBy(own, 'child', { ...SAMPLE_RECORDS.people, id: 'anna', name: 'Anna' })
    expect(exported.schedules).toMatchObject([{ personId: 'anna' }, { personId: undefined }])
    expect(exported.people.map(({ id }) => id)).toEqual(['aunt', 'anna'])
  })
})
