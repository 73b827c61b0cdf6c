import { create } from 'zustand'
import type { NotificationWording, NotifierPermission } from '@/shared/notifications'

interface ReminderStatus {
  /** Absent until the phone has answered. */
  permission?: NotifierPermission
  wasAsked: boolean
  hasReminders: boolean
  nextReminder?: NotificationWording
  /** When the first reminder that is not armed is due. */
  stopsAt: number
  plannedInZone?: string
  failed: boolean
}

/** What the last reconciling found. */
export const useReminderStatus = create<ReminderStatus>(() => ({
  wasAsked: false,
  hasReminders: false,
  stopsAt: Infinity,
  failed: false,
}))
