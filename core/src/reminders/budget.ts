/** How a platform's pending triggers are shared out. */
export interface ReminderBudget {
  total: number
  /** For first reminders. What they leave is for snoozes, notices and second reminders. */
  first: number
  /** Whether a repeating trigger keeps to the wall clock. */
  repeats: boolean
}

export const KEPT_FOR_SNOOZES = 4
export const KEPT_FOR_NOTICES = 4

/** iOS keeps the 64 requests added last, and silently drops the others. */
export const IOS_REMINDER_BUDGET: ReminderBudget = {
  total: 64,
  first: 64 - KEPT_FOR_SNOOZES - KEPT_FOR_NOTICES,
  repeats: true,
}

/** Android refuses an app's 501st alarm. */
export const ANDROID_REMINDER_BUDGET: ReminderBudget = { total: 450, first: 400, repeats: false }
