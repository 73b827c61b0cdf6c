import { element, mount } from './dom'

const KEY = 'preview.notification-settings'

const labels = {
  notifications: 'Allow notifications',
  doseChannel: 'Show dose reminders',
  sound: 'Play a sound',
  doNotDisturb: 'Override Do Not Disturb',
  exactAlarms: 'Allow exact alarms',
  battery: 'Leave battery use unrestricted',
  autostart: 'This phone has no autostart list',
}
type Setting = keyof typeof labels
export type PreviewPhoneSettings = Partial<Record<Setting, boolean>>

const read = () => JSON.parse(localStorage.getItem(KEY) ?? '{}') as PreviewPhoneSettings

export const isOn = (setting: Setting) => read()[setting] ?? true

function checkbox(setting: Setting) {
  const input = element('input', { type: 'checkbox', checked: isOn(setting) })
  input.onchange = () => localStorage.setItem(KEY, JSON.stringify({ ...read(), [setting]: input.checked }))
  return element('label', {}, input, labels[setting])
}

/** Stands for the phone's own settings. Closing it is a return to the app. */
export async function openPhoneSettings() {
  const dialog = element(
    'dialog',
    { className: 'phone-settings', ariaLabel: 'System settings', lang: 'en' },
    element('h2', {}, 'System settings'),
    ...(Object.keys(labels) as Setting[]).map(checkbox),
    element('form', { method: 'dialog' }, element('button', {}, 'Back to the app')),
  )
  dialog.onclose = () => {
    dialog.remove()
    document.dispatchEvent(new Event('visibilitychange'))
  }
  mount(dialog).showModal()
}

Object.assign(globalThis, { openPhoneSettings })
