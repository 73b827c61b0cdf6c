import type { Notification } from '@notifee/react-native'
import { element, mount } from './dom'

interface ShadeHandlers {
  onPress(notification: Notification, actionId: string): void
  onDismiss(notification: Notification): void
}

const shade = mount(element('section', { className: 'shade', ariaLabel: 'Notification shade', ariaLive: 'polite' }))

/** Read as HTML, the way Android reads it, so a name that was not escaped loses its markup here too. */
const textOf = (html = '') =>
  new DOMParser().parseFromString(html.replaceAll('<br>', '\n'), 'text/html').body.textContent

function card(notification: Notification, { onPress, onDismiss }: ShadeHandlers) {
  const title = textOf(notification.title)
  const actions = (notification.android?.actions ?? []).map(action =>
    element('button', { onclick: () => onPress(notification, action.pressAction.id) }, textOf(action.title)),
  )
  return element(
    'article',
    { ariaLabel: title },
    element(
      'button',
      { className: 'text', onclick: () => onPress(notification, 'default') },
      element('strong', {}, title),
      element('span', {}, textOf(notification.body)),
    ),
    element('button', { className: 'away', ariaLabel: 'Swipe away', onclick: () => onDismiss(notification) }, '×'),
    element('div', {}, ...actions),
  )
}

export function drawShade(notifications: Notification[], handlers: ShadeHandlers) {
  shade.replaceChildren(...notifications.map(notification => card(notification, handlers)).reverse())
}
