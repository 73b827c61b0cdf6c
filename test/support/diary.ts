import {
  addDays,
  dayAt,
  type Dose,
  type DoseDraft,
  editSchedule,
  dosesToStore,
  findDoses,
  type Schedule,
  type ScheduleRule,
  scheduleSchema,
  takenDose,
  timelineBetween,
  timelineOn,
  toInstant,
  withinVersionLimit,
} from '@sklyanka/core'
import { momentAt, sampleItem, sampleSchedule, stampedDose } from './schedule-samples'

/** One schedule and its doses, as a phone would hold them. */
export class Diary {
  schedule: Schedule
  doses: Dose[] = []
  item = sampleItem()
  moment = momentAt('2027-01-07 00:00')

  constructor(fields: Partial<Schedule> = {}) {
    this.schedule = sampleSchedule(fields)
  }

  get sources() {
    return { schedules: [this.schedule], doses: this.doses, items: [this.item] }
  }

  get today() {
    return dayAt(this.moment.now, this.moment.zone)
  }

  at(wallClock: string, zone?: string) {
    this.moment = momentAt(`2027-01-${wallClock}`, zone)
    return this
  }

  store(draft: DoseDraft) {
    this.doses = [...this.doses.filter(dose => dose.id !== draft.id), stampedDose(draft, this.moment)]
    return this
  }

  dose(slot: string) {
    return findDoses(this.sources, [`plan_2027-01-${slot.replace(' ', 'T')}`], this.moment)[0]!.dose
  }

  answer(slot: string, answer = takenDose) {
    return this.store(answer(this.dose(slot), toInstant(this.moment.now)))
  }

  apply(rule: ScheduleRule) {
    const schedule = withinVersionLimit(rule(this, this.moment), this.moment)
    const doses = dosesToStore(this, schedule, this.moment)
    this.schedule = scheduleSchema.parse({ ...schedule, updatedAt: toInstant(this.moment.now) })
    doses.forEach(dose => this.store(dose))
    return this
  }

  edit(fields: Partial<Schedule>) {
    return this.apply((context, moment) => editSchedule(context, { ...this.schedule, ...fields }, moment))
  }

  shows(daysAhead = 0) {
    return timelineOn(this.sources, addDays(this.today, daysAhead), this.moment).map(
      ({ time, dose }) => `${time} ${dose.status}`,
    )
  }

  everyDose() {
    return timelineBetween(this.sources, '2027-01-01', '2027-04-01', this.moment).map(entry => entry.dose)
  }
}
