import type { SignInAddress } from '@sklyanka/core'

// No message names a medicine. A Cyrillic SMS longer than 70 characters is billed as two.
const LONGEST_NAME = 24

export interface AlertFacts {
  personName: string | undefined
  times: string[]
  /** The person's zone, where their clock differs from the reader's. */
  zone: string | undefined
  isLastToday: boolean
}

const TEXTS = {
  ru: {
    app: 'Склянка',
    unnamed: 'Ваш близкий',
    subject: 'Приём не подтверждён',
    news: (name: string, times: string) => `${name}: приём в ${times} не подтверждён.`,
    zone: (zone: string) => `Время местное (${zone}).`,
    doubt: 'Возможно, лекарство принято, но приём не отмечен или у телефона нет связи.',
    last: 'Сегодня сообщений больше не будет.',
    origin: 'Вы включили эти сообщения в «Склянке». Отключить их: «Ещё» → «Семейный доступ».',
  },
  en: {
    app: 'Sklyanka',
    unnamed: 'Your relative',
    subject: 'A dose is not confirmed',
    news: (name: string, times: string) => `${name}: the dose at ${times} is not confirmed.`,
    zone: (zone: string) => `Times are local (${zone}).`,
    doubt: 'It may have been taken and not marked, or their phone may be offline.',
    last: 'No more messages today.',
    origin: 'You asked for these messages in Sklyanka. To stop them, open More, then Family access.',
  },
}

export function wordAlert(language: keyof typeof TEXTS, channel: SignInAddress['kind'], facts: AlertFacts) {
  const texts = TEXTS[language]
  const name = Array.from(facts.personName?.replace(/\s+/g, ' ') || texts.unnamed)
  const news = [
    texts.news(name.slice(0, LONGEST_NAME).join(''), facts.times.join(', ')),
    ...(facts.zone ? [texts.zone(facts.zone)] : []),
    ...(facts.isLastToday ? [texts.last] : []),
  ].join(' ')
  return channel === 'phone'
    ? { text: `${texts.app}. ${news}` }
    : { subject: texts.subject, text: [news, texts.doubt, texts.origin].join('\n\n') }
}
