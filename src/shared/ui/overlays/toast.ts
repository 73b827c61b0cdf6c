import { create } from 'zustand'
import { t } from '@/shared/i18n'
import type { Action } from '../basics/Button'

interface ToastOptions {
  kind?: 'success' | 'error' | 'info'
  /** Adds an Undo button. If it rejects, the failure is shown. */
  onUndo?: () => unknown
  action?: Action
}

export interface Toast extends Omit<ToastOptions, 'onUndo'> {
  message: string
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}))

export const hideToast = () => useToastStore.setState({ toast: undefined })

export function showToast(message: string, { onUndo, ...options }: ToastOptions = {}) {
  const action = onUndo ? { label: t('common.undo'), onPress: () => void trySaving(onUndo) } : options.action
  useToastStore.setState({ toast: { ...options, message, action } })
}

/** Runs a write and says whether it worked. A failure is shown, so the caller only has to stay where it is. */
export async function trySaving(write: () => unknown): Promise<boolean> {
  try {
    await write()
    return true
  } catch {
    showToast(t('common.saveFailed'), { kind: 'error' })
    return false
  }
}
