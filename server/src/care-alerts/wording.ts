import type { SignInAddress } from '@sklyanka/core'

// No message names a medicine. A Cyrillic SMS longer than 70 characters is billed as two.
const LONGEST_NAME = 24

export type CareMessage = Record<SignInAddress['kind'], { subject?: string; text: string }>
export type EndingCause = 'account_deleted' | 'no_access'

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
    ending: {
      subject: 'Сообщения о приёмах отключены',
      news: (name: string) => `${name}: сообщения о приёмах отключены.`,
      account_deleted: 'Этот человек удалил свой аккаунт.',
      no_access: 'У вас больше нет доступа к этой группе.',
      warning: 'Мы больше не сообщим, если приём не будет подтверждён.',
    },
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
    ending: {
      subject: 'Messages about doses have stopped',
      news: (name: string) => `${name}: messages about doses have stopped.`,
      account_deleted: 'They have deleted their account.',
      no_access: 'You no longer have access to this household.',
      warning: 'We will no longer tell you when a dose is not confirmed.',
    },
  },
}

type Language = keyof typeof TEXTS

const shortName = (language: Language, personName: string | undefined) =>
  Array.from(personName?.replace(/\s+/g, ' ') || TEXTS[language].unnamed)
    .slice(0, LONGEST_NAME)
    .join('')

const messageOf = (language: Language, subject: string, news: string, ...inMailOnly: string[]): CareMessage => ({
  phone: { text: `${TEXTS[language].app}. ${news}` },
  email: { subject, text: [news, ...inMailOnly].join('\n\n') },
})

export function wordAlert(language: Language, facts: AlertFacts) {
  const texts = TEXTS[language]
  const news = [
    texts.news(shortName(language, facts.personName), facts.times.join(', ')),
    ...(facts.zone ? [texts.zone(facts.zone)] : []),
    ...(facts.isLastToday ? [texts.last] : []),
  ].join(' ')
  return messageOf(language, texts.subject, news, texts.doubt, texts.origin)
}

export function wordEnding(language: Language, personName: string | undefined, cause: EndingCause) {
  const texts = TEXTS[language].ending
  return messageOf(
    language,
    texts.subject,
    `${texts.news(shortName(language, personName))} ${texts[cause]}`,
    texts.warning,
  )
}
