import { doseIdOf } from '@sklyanka/core'
import { sampleDay } from '../../../dev/sample-data/packs'
import { CATALOGUE, firstLettersOf, labelOf } from '../catalogue'
import { stillness } from '../play'
import type { Scenes } from '../scene'
import { movePhoneClock } from '../treatment-steps'

const { approved, recalled } = CATALOGUE.packs
const A_PICTURE = 'android/app/src/main/res/drawable-xhdpi/bootsplash_logo.png'
const newSchedule = { screen: 'ScheduleEditor', params: { itemId: 'painkiller' } }
const editedOffline = {
  chapter: 'longNames',
  screen: 'PrescriptionEdit',
  params: { prescriptionId: 'cough' },
  network: 'offline',
} as const
const settle = phone => stillness(phone.page)
// Saving goes back when it ends, and would close a screen that was opened meanwhile.
const editorClosed = ({ page }) =>
  page.waitForFunction(() => globalThis.sklyanka.navigationRef.getCurrentRoute().name !== 'PrescriptionEdit')
const addingPhoto = ['photos.add', { file: A_PICTURE, through: 'photos.choose' }, settle, 'common.save', editorClosed]
const photos = ['heart-front', 'heart-back'].map(id => ({ kind: 'prescriptions', recordId: 'heart', id }))

export const treatmentScenes: Scenes = {
  'today-guest': { chapter: 'guest', screen: 'Today' },
  'today-empty': { chapter: 'newcomer', screen: 'Today' },
  today: { screen: 'Today' },
  'today-refused': { screen: 'Today', phoneSettings: { notifications: false } },
  'today-dose': { screen: 'Today', steps: [/5\s(ml|мл)/] },
  'today-yesterday': { screen: 'Today', steps: [new RegExp(`, ${Number(sampleDay(-1).slice(8))} `)] },
  'today-confirm': { screen: 'Today', params: { confirmDoseIds: [doseIdOf('syrup', sampleDay(0), '13:00')] } },
  'today-troubles': { chapter: 'troubles', screen: 'Today' },
  'today-dose-recalled': { chapter: 'troubles', screen: 'Today', steps: [/^Мама$/, labelOf(recalled)] },
  'today-long': { chapter: 'longNames', screen: 'Today', steps: [/^Двоюродная/] },
  'as-needed-choice': { screen: 'AsNeeded' },
  'as-needed': { screen: 'AsNeeded', params: { itemId: 'painkiller' } },
  'schedule-same-substance': { ...newSchedule, steps: ['common.save'] },
  'schedule-passages': { ...newSchedule, steps: ['common.save', { answer: 'common.save' }] },
  'as-needed-long': { chapter: 'longNames', screen: 'AsNeeded', params: { itemId: 'long' } },

  'schedules-empty': { chapter: 'newcomer', screen: 'Schedules' },
  schedules: { screen: 'Schedules' },
  'schedules-long': { chapter: 'longNames', screen: 'Schedules' },
  schedule: { screen: 'ScheduleEditor', params: { scheduleId: 'sugar' } },
  'schedule-errors': { screen: 'ScheduleEditor', steps: ['common.save'] },
  'schedule-medicine': { screen: 'ScheduleEditor', steps: ['schedule.form.item'] },
  'schedule-unfolded': {
    ...newSchedule,
    steps: ['days', 'patterns.weekdays', 'duration', 'lengths.doses', 'more'].map(key => `schedule.form.${key}`),
  },
  'schedule-weekdays': { ...newSchedule, steps: ['varies', 'ways.weekday'].map(key => `schedule.form.${key}`) },
  'schedule-taper': {
    ...newSchedule,
    steps: ['varies', 'ways.taper', 'addPhase', 'days', 'patterns.monthly'].map(key => `schedule.form.${key}`),
  },
  'schedule-interval': { ...newSchedule, steps: ['schedule.form.byInterval'] },
  'schedule-changes': {
    screen: 'ScheduleEditor',
    params: { scheduleId: 'sugar' },
    steps: ['schedule.form.item', labelOf(approved)],
  },
  'quick-set-up': { screen: 'QuickSetUp' },
  'quick-set-up-names': {
    screen: 'QuickSetUp',
    steps: [{ type: firstLettersOf(approved.product.tradeName), into: 'cabinet.item.name' }],
  },
  'schedule-time': { ...newSchedule, steps: ['schedule.form.changeTime'] },

  'history-empty': { chapter: 'newcomer', screen: 'History' },
  history: { screen: 'History', steps: [/^Мама/, 'history.calendar.previous'] },
  statistics: { screen: 'History', steps: ['history.views.statistics'] },
  'statistics-long': { chapter: 'longNames', screen: 'History', steps: [/^Двоюродная/, 'history.views.statistics'] },
  report: { screen: 'DoctorReport' },

  'prescriptions-empty': { chapter: 'newcomer', screen: 'Prescriptions' },
  prescriptions: { screen: 'Prescriptions' },
  'prescriptions-long': { chapter: 'longNames', screen: 'Prescriptions' },
  prescription: { screen: 'Prescription', params: { prescriptionId: 'heart' } },
  'prescription-long': { chapter: 'longNames', screen: 'Prescription', params: { prescriptionId: 'long' } },
  'prescription-edit': { screen: 'PrescriptionEdit', params: { prescriptionId: 'heart' } },
  'prescription-errors': { screen: 'PrescriptionEdit', steps: ['common.save'] },
  'photo-camera': { screen: 'PrescriptionEdit', params: { source: 'camera' } },
  'photo-refused': { screen: 'PrescriptionEdit', params: { source: 'camera' }, refused: true },
  'photo-unsent': { ...editedOffline, steps: [...addingPhoto, { go: 'SyncStatus' }] },
  'photo-unsent-for-days': {
    ...editedOffline,
    steps: [
      movePhoneClock(-2),
      ...addingPhoto,
      { go: 'SyncStatus' },
      'sync.syncNow',
      settle,
      movePhoneClock(2),
      { go: 'Home' },
    ],
  },
  photo: { screen: 'PhotoViewer', params: { photos, index: 0 } },
}
