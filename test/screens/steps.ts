import { escapeRegExp } from 'es-toolkit'
import type { Phone } from '../browser/support/phone'
import type { Label, Step } from './scene'

const PRESSED = ['button', 'radio', 'tab', 'checkbox'] as const
const TYPED_INTO = ['textbox', 'searchbox'] as const

async function patternOf(phone: Phone, label: Label) {
  if (label instanceof RegExp) return label
  const text: string = await phone.call('t', label)
  const betweenValues = text.split(/{{\w+}}/)
  return new RegExp(`^${betweenValues.map(escapeRegExp).join('.+')}`)
}

async function find(phone: Phone, label: Label, roles: typeof PRESSED | typeof TYPED_INTO) {
  const name = await patternOf(phone, label)
  const candidates = roles.map(role => phone.page.getByRole('main').getByRole(role, { name }))
  return candidates.reduce((all, next) => all.or(next)).first()
}

export async function takeStep(phone: Phone, step: Step) {
  if (typeof step === 'string' || step instanceof RegExp) await (await find(phone, step, PRESSED)).click()
  else if (typeof step === 'function') await step(phone)
  else if ('go' in step) await phone.go(step.go)
  else if ('answer' in step)
    await phone.page
      .getByRole('alertdialog')
      .getByRole('button', { name: await patternOf(phone, step.answer) })
      .click()
  else if ('file' in step) {
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), takeStep(phone, step.through)])
    await chooser.setFiles(step.file)
  } else await (await find(phone, step.into, TYPED_INTO)).fill(step.type)
}
