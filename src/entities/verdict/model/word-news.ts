import type { Withdrawal } from '@sklyanka/core'
import { t } from '@/shared/i18n'

export const namePack = (name: string, batch?: string) => {
  const medicine = name || t('recall.unnamed')
  return batch ? t('recall.pack', { name: medicine, batch }) : medicine
}

export const wordNews = (news: Withdrawal | 'lifted', name: string, batch?: string) => ({
  title: t(`recall.${news}.title`),
  body: `${namePack(name, batch)}. ${t(news === 'lifted' ? 'recall.lifted.text' : 'recall.advice')}`,
})
