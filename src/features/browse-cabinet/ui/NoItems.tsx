import { omit } from 'es-toolkit'
import { useT } from '@/shared/i18n'
import { useCanEdit } from '@/shared/records'
import { EmptyState } from '@/shared/ui'
import { useAddActions } from '../model/useAddActions'
import type { CabinetView } from '../model/useCabinetList'

interface NoItemsProps {
  view: CabinetView
  isCabinetEmpty: boolean
  onShowAll: () => void
}

export function NoItems({ view: { filter, query, placeId }, isCabinetEmpty, onShowAll }: NoItemsProps) {
  const t = useT()
  const [action, secondaryAction] = useAddActions(placeId).map(add => omit(add, ['hint']))
  const adding = { picture: 'cabinet', ...(useCanEdit() && { action, secondaryAction }) } as const
  const showAll = { label: t('cabinet.empty.showAll'), onPress: onShowAll }

  if (isCabinetEmpty) return <EmptyState {...adding} title={t('cabinet.empty.title')} hint={t('cabinet.empty.hint')} />
  if (query.trim())
    return (
      <EmptyState
        icon='magnify'
        tone='grey'
        title={t('common.nothingFound.title')}
        hint={t('cabinet.empty.searchHint')}
        action={showAll}
      />
    )
  if (filter === 'all') return <EmptyState {...adding} title={t('cabinet.empty.all')} />
  return <EmptyState icon='check-circle-outline' title={t(`cabinet.empty.${filter}`)} action={showAll} />
}
