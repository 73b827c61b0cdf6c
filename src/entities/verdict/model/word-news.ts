import type { PackWarning } from '@sklyanka/core'
import { t } from '@/shared/i18n'

export const namePack = (name: string, batch?: string) => {
  const medicine = name || t('recall.unnamed')
  return batch ? t('recall.pack', { name: medicine, batch }) : medicine
}

function adviceOn(news: PackWarning | 'lifted') {
  if (news === 'lifted') return t('recall.lifted')
  return t(news === 'recalled' || news === 'suspended' ? 'recall.advice' : 'recall.compare')
}

export function wordNews(news: PackWarning | 'lifted', name: string, batch?: string) {
  const title = t(`recall.titles.${news}`)
  const withoutNames = { title, body: t('reminders.withoutNames.medicines') }
  return { title, body: `${namePack(name, batch)}. ${adviceOn(news)}`, withoutNames }
}
