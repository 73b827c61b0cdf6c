import { isListedPurpose, PURPOSES } from '@sklyanka/core'
import { intersection, union } from 'es-toolkit'
import { useMemo } from 'react'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'

export const purposeInWords = (purpose: string): string =>
  isListedPurpose(purpose) ? t(`purposes.names.${purpose}`) : purpose

/** Those that some medicine in the cabinet has: the listed ones in their order, then the person's own. */
export function usePurposesInUse(): string[] {
  const items = useRecords('cabinet')
  return useMemo(() => {
    const used = items.flatMap(item => item.purposes ?? []).sort()
    return union(intersection<string>(PURPOSES, used), used)
  }, [items])
}
