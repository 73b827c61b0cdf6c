import type { Withdrawal } from '@sklyanka/core'
import { t } from '@/shared/i18n'

export const namePack = (name: string, batch?: string) => {
  const medicine = name || t('recall.unnamed')
  return batch ? t('recall.pack', { name: medicine, batch }) : medicine
}

export function wordNews(news: Withdrawal | 'lifted', name: string, batch?: string) {
  const title = t(`recall.${news}.title`)
  const advice = t(news === 'lifted' ? 'recall.lifted.text' : 'recall.advice')
  const withoutNames = { title, body: t('reminders.withoutNames.medicines') }
  return { title, body: `${namePack(name, batch)}. ${advice}`, withoutNames }
}
