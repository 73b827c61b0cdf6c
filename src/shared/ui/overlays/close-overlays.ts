import { useQuestions } from './dialog'
import { hideToast } from './toast'

/** Takes down the toast, and backs out of every open question. */
export function closeOverlays() {
  hideToast()
  for (const question of useQuestions.getState().waiting) question.answer()
}
