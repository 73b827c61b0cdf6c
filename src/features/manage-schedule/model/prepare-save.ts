import {
  addDays,
  type CabinetItem,
  dayAt,
  doseOfSlot,
  dosesJustPassed,
  expiryStateOf,
  FOUNDER,
  indexDoses,
  instantOf,
  nextSlotOf,
  type Schedule,
  type ScheduleDraft,
  type SchedulePlan,
  schedulePhaseOn,
  slotsOn,
  startSchedule,
  takenDose,
  toInstant,
} from '@sklyanka/core'
import { defaultPersonOf } from '@/entities/person'
import { t } from '@/shared/i18n'
import { type Household, newId, type RecordChange } from '@/shared/records'
import { showToast } from '@/shared/ui'
import { type ScheduleEntry, scheduleFormSchema } from './form-schema'
import { formValuesOf, positionOf, type ScheduleFormValues } from './form-values'
import { askAboutEffects, askAboutToday, askWhose, typedResultsOf } from './questions'
import { changesOfEdit, ruleOfEdit } from './save-schedule'

/** What the editor opened on. `shown` is absent for a new schedule. */
export interface OpenedForm {
  shown: Schedule | undefined
  values: ScheduleFormValues
  /** The id of the schedule, should saving make a new one. */
  newId: string
}

const recentDoseIndex = (household: Household) => indexDoses(household.getRecentDoses(), household.moment().zone)
const todayOf = (household: Household) => dayAt(household.moment().now, household.moment().zone)

export function openForm(
  household: Household,
  shown: Schedule | undefined,
  given: Partial<ScheduleFormValues> = {},
): OpenedForm {
  const item = household.getRecord('cabinet', shown?.itemId ?? given.itemId)
  const position = shown && positionOf(shown, recentDoseIndex(household), household.moment())
  const values = formValuesOf(
    { ...shown, itemId: item?.id, unit: shown?.unit ?? item?.unit },
    todayOf(household),
    position,
  )
  return {
    shown,
    values: shown ? values : { ...values, ...given, personId: defaultPersonOf(household, given.personId) ?? FOUNDER },
    newId: newId(),
  }
}

export function itemOfEntry(household: Household, { plan, newItem }: ScheduleEntry): CabinetItem | undefined {
  const now = toInstant(household.moment().now)
  return newItem ? { ...newItem, updatedAt: now, countedAt: now } : household.getRecord('cabinet', plan.itemId)
}

/** An expired pack starts no course, though one that is under way goes on with it. */
export function isPackBlocked(household: Household, { shown }: OpenedForm, pack: CabinetItem): boolean {
  const [stored, today] = [household.getRecord('schedules', shown?.id), todayOf(household)]
  const carriesOn = stored?.itemId === pack.id && schedulePhaseOn(stored, today) !== 'finished'
  return !carriesOn && expiryStateOf(pack, today) === 'expired'
}

/** Undefined where saving makes a new schedule. */
function editOf(household: Household, { shown, values }: OpenedForm, after: SchedulePlan) {
  const stored = household.getRecord('schedules', shown?.id)
  if (!stored || !shown) return undefined
  const edit = { shown, before: scheduleFormSchema.safeParse(values).data?.plan, after }
  return { stored, rule: ruleOfEdit(household, edit), changes: () => changesOfEdit(household, edit, stored) }
}

/** The schedule as saving now would leave it. */
export function draftOf(household: Household, opened: OpenedForm, plan: SchedulePlan): ScheduleDraft {
  const edit = editOf(household, opened, plan)
  if (!edit) return startSchedule(opened.newId, plan, household.momentOf(plan.personId))
  return edit.rule(
    { schedule: edit.stored, doses: household.getRecentDoses() },
    household.momentOf(edit.stored.personId),
  )
}

interface PreparedSave {
  draft: ScheduleDraft
  /** Worked out when it is called, since a sync or a dose may come while a question is open. */
  changes(): Promise<RecordChange[]>
}

async function prepareNew(household: Household, id: string, plan: SchedulePlan, item: CabinetItem) {
  const moment = household.momentOf(plan.personId)
  const { now, zone } = moment
  let draft = startSchedule(id, plan, moment)
  const passed = dosesJustPassed(draft, moment)
  const [first] = passed
  const answer = first ? await askAboutToday(draft, passed) : 'next'
  if (!answer) return undefined

  if (answer === 'tomorrow') {
    draft = startSchedule(id, { ...plan, startDate: addDays(plan.startDate, 1) }, moment)
  } else if (first && answer !== 'next') {
    draft = startSchedule(id, plan, { now: instantOf(first.day, first.time, zone), zone })
  }
  const taken = answer === 'taken' ? slotsOn(draft, dayAt(now, zone), zone).slice(0, passed.length) : []
  const doses = taken.map(slot =>
    takenDose(doseOfSlot(slot, item, now), toInstant(now), { takenAt: toInstant(slot.at) }),
  )
  const changes: RecordChange[] = [
    { kind: 'schedules', save: draft },
    ...doses.map(save => ({ kind: 'doses' as const, save })),
  ]
  return { draft, changes: async () => changes }
}

function refuse(fault: 'item' | 'expired' | 'noDoses') {
  showToast(t(`schedule.errors.${fault}`), { kind: 'error' })
  return undefined
}

/** Checks a valid form and asks what has to be asked. Undefined if it is refused, or the person goes back to it. */
export async function prepareSave(household: Household, opened: OpenedForm, values: ScheduleFormValues) {
  const entry = scheduleFormSchema.parse(values)
  const item = itemOfEntry(household, entry)
  if (!item) return refuse('item')
  if (isPackBlocked(household, opened, item)) return refuse('expired')
  const whose = await askWhose(household, entry.plan.personId)
  if (!whose) return undefined

  const plan = { ...entry.plan, ...whose }
  const edit = editOf(household, opened, plan)
  const prepared: PreparedSave | undefined = edit
    ? { draft: draftOf(household, opened, plan), changes: edit.changes }
    : await prepareNew(household, opened.newId, plan, item)
  if (!prepared) return undefined
  if (!nextSlotOf(prepared.draft, recentDoseIndex(household), household.momentOf(plan.personId)))
    return refuse('noDoses')
  const isAgreed = await askAboutEffects(household, edit?.stored, prepared.draft, typedResultsOf(opened.values, values))
  return isAgreed ? { ...prepared, item } : undefined
}
