import { watchNetwork } from '@/shared/api'
import { startSession } from '@/shared/session'
import { startSyncServices } from './sync'
import { startReminderServices } from './reminders'
import { startCabinetServices } from './cabinet'
import { startPhotoServices } from './photos'
import { startReferenceServices } from './reference'
import { startOrderServices } from './orders'

/** Runs as the bundle loads: a notification or a background turn can start the app with no screen. */
export function startServices() {
  watchNetwork()
  startSession()
  startSyncServices()
  startReminderServices()
  startCabinetServices()
  startPhotoServices()
  startReferenceServices()
  startOrderServices()
}
