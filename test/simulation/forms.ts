import {
  type CabinetItem,
  dayAt,
  doseFieldOf,
  itemEditsFromForm,
  itemFormValuesOf,
  prescriptionFormValuesOf,
  type RemovableKind,
  scheduledAmountsOf,
  startSchedule,
} from '@sklyanka/core'
import { mapValues, pick } from 'es-toolkit'
import type { Random } from '../../dev/sample-data/random'
import { addItem, changeItem } from '../../src/features/edit-item/model/save-item'
import { addPrescription, changePrescription } from '../../src/features/edit-prescription/model/save-prescription'
import { changesOfEdit } from '../../src/features/manage-schedule/model/save-schedule'
import { addLines, changeLines } from '../../src/features/plan-purchases/model/save-lines'
import { type Household, saveFields } from '../../src/shared/records'
import type { Entry } from './oracle'
import { AMOUNTS, factsOf, type Fields, type Records, SPAN, TIMING } from './subjects'
import type { Typist } from './typing'

// Each form is filled in here and saved by the app's own function.

export interface Scene {
  household: Household
  /** What its screens list. */
  records: Records
  random: Random
  typist: Typist
}

export interface Action {
  save(): Promise<unknown>
  /** What the person meant. `saved` is the phone afterwards, for the ids and marks that the app makes up. */
  entries(saved: Records): Entry[]
}

/** Opens a form, and gives the function that fills it in and saves it, perhaps much later. */
type Form = (opened: Scene, shown?: Fields) => (scene: Scene) => Action | undefined

const todayOf = ({ household }: Scene) => dayAt(household.moment().now, household.moment().zone)
const typeIn = (scene: Scene, kind: string, shown?: Fields) =>
  shown
    ? scene.typist.change(kind, shown, scene.records, todayOf(scene))
    : scene.typist.fillIn(kind, scene.records, todayOf(scene))

const simpleForm =
  (kind: Parameters<typeof saveFields>[1]): Form =>
  (_, shown) =>
  scene => {
    if (shown && !scene.household.getRecord(kind, shown.id)) return undefined
    const meant = typeIn(scene, kind, shown)
    return { save: () => saveFields(scene.household, kind, shown, meant), entries: () => [{ kind, shown, meant }] }
  }

function openOnePack({ household }: Scene, shown: CabinetItem, remaining: number): Action {
  const before = itemFormValuesOf(shown, remaining)
  const after = { ...before, openedOn: '2027-01-07' }
  const [all, pack] = [Number(before.remaining), shown.packQty!]
  const inSealed = Math.max(0, Math.floor(all / pack) - Number(all % pack <= shown.lowStockAt)) * pack
  const opened = { ...shown, openedOn: after.openedOn, counted: shown.counted - inSealed }
  const id = itemEditsFromForm(shown, before, after)[1]?.edit.id
  const sealed = { ...shown, id, counted: inSealed, photoId: undefined, extraPhotos: undefined }
  const ofSealed: Entry = { kind: 'cabinet', meant: sealed, carried: [...factsOf('cabinet', sealed).keys()] }
  return {
    save: () => changeItem(household, shown, before, after),
    entries: () => [{ kind: 'cabinet', shown, meant: opened }, ...(inSealed > 0 ? [ofSealed] : [])],
  }
}

const itemForm: Form = (opened, shown) => {
  const schedulesIn = ({ records }: Scene) =>
    records.schedules.filter(({ itemId, unit }) => itemId === shown?.id && unit === shown?.unit)
  const remaining = opened.household.getStock().get(shown?.id)!
  const amounts = scheduledAmountsOf(schedulesIn(opened))

  return scene => {
    const { household, typist, random } = scene
    if (shown && !shown.openedOn && random.chance(0.15)) return openOnePack(scene, shown, remaining)
    const meant = { source: random.pick(['scan', 'manual']), ...typeIn(scene, 'cabinet', shown) }
    const after = itemFormValuesOf(meant, meant.counted === shown?.counted ? remaining : meant.counted)
    const confirmed = meant.productId === shown?.productId ? [] : ['inn', 'strength', 'form', 'gtin']
    const entries: Entry[] = [{ kind: 'cabinet', shown, meant, confirmed }]
    if (!shown) return { save: () => addItem(household, meant.id, meant.source, after), entries: () => entries }

    const restated = new Map(meant.unit === shown.unit ? [] : amounts.map(amount => [amount, typist.amount()]))
    for (const [amount, typed] of restated) after.doses[doseFieldOf(amount)] = String(typed)
    for (const schedule of schedulesIn(scene)) {
      if (!scheduledAmountsOf([schedule]).every(amount => restated.has(amount))) continue
      const inNewUnit = {
        unit: meant.unit,
        dose: restated.get(schedule.dose),
        doseByTime: mapValues(schedule.doseByTime ?? {}, amount => restated.get(amount)),
        doseByWeekday: schedule.doseByWeekday && mapValues(schedule.doseByWeekday, amount => restated.get(amount)),
        phases: schedule.phases?.map(phase => ({ ...phase, dose: restated.get(phase.dose) })),
      }
      entries.push({ kind: 'schedules', shown: schedule, meant: { ...schedule, ...inNewUnit } })
    }
    const before = itemFormValuesOf(shown, remaining, amounts)
    return { save: () => changeItem(household, shown, before, after), entries: () => entries }
  }
}

const PLAN_FIELDS = `itemId personId ${AMOUNTS} ${TIMING} ${SPAN} meal note remind followUpMinutes`
const planOf = (schedule: Fields) => pick(schedule, PLAN_FIELDS.split(' '))

const scheduleForm: Form = (_, shown) => scene => {
  const { household, records, typist, random } = scene
  const item = !shown || random.chance(0.12) ? typist.someOf(records.cabinet) : undefined
  const meant = typeIn(scene, 'schedules', shown && { ...shown, evening: shown.doseByTime?.[shown.times[1]] })
  Object.assign(meant, item && { itemId: item.id, unit: item.unit })
  meant.doseByTime = meant.evening && { [meant.times[1]]: meant.evening }
  if (!household.getRecord('cabinet', meant.itemId)) return undefined
  if (!shown) {
    const draft = startSchedule(meant.id, planOf(meant), household.moment())
    const entry: Entry = { kind: 'schedules', meant: { ...meant, state: 'active' } }
    return { save: () => household.saveRecord('schedules', draft), entries: () => [entry] }
  }

  const stored = household.getRecord('schedules', shown.id)
  if (!stored || stored.state === 'ended') return undefined
  const edit = { shown, before: planOf(shown), after: planOf(meant) }
  return {
    save: async () => household.commitChanges(await changesOfEdit(household, edit, stored)),
    entries(saved) {
      const { medicineChangedAt } = saved.schedules.find(({ id }) => id === shown.id)!
      const isOtherMedicine = medicineChangedAt !== stored.medicineChangedAt
      return [
        {
          kind: 'schedules',
          shown,
          meant: { ...meant, ...(isOtherMedicine && { medicineChangedAt }) },
          confirmed: isOtherMedicine ? [AMOUNTS] : [],
        },
      ]
    },
  }
}

const prescriptionForm: Form = (_, shown) => scene => {
  const meant = typeIn(scene, 'prescriptions', shown)
  const [before, after] = [shown ?? {}, meant].map(fields => prescriptionFormValuesOf(fields, todayOf(scene)))
  return {
    save: () =>
      shown
        ? changePrescription(scene.household, shown, before!, after!)
        : addPrescription(scene.household, meant.id, after!),
    entries: () => [{ kind: 'prescriptions', shown, meant }],
  }
}

const purchaseForm: Form = (_, shown) => scene => {
  const { id, ...meant } = typeIn(scene, 'purchases', shown)
  const idIn = (saved: Records) => (shown ?? saved.purchases.find(({ name }) => name === meant.name)).id
  return {
    save: () => (shown ? changeLines(scene.household, [shown], meant) : addLines(scene.household, [meant])),
    entries: saved => [{ kind: 'purchases', shown, meant: { ...meant, id: idIn(saved) } }],
  }
}

export const FORMS: Record<RemovableKind, Form> = {
  people: simpleForm('people'),
  places: simpleForm('places'),
  limits: simpleForm('limits'),
  readings: simpleForm('readings'),
  readingReminders: simpleForm('readingReminders'),
  cabinet: itemForm,
  schedules: scheduleForm,
  prescriptions: prescriptionForm,
  purchases: purchaseForm,
}
