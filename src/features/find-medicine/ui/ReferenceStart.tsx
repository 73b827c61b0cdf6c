import { type Product, recentlyViewed } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { setViewedAt, useSavedMonographs } from '@/entities/monograph'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { useAccount } from '@/shared/session'
import { confirm, EmptyState, Stack, trySaving } from '@/shared/ui'
import { SavedEntries } from './SavedEntries'

interface ReferenceStartProps {
  onOpen: (product: Product) => void
}

/** What the reference shows before anything is typed. All of it opens offline. */
export function ReferenceStart({ onOpen }: ReferenceStartProps) {
  const t = useT()
  const account = useAccount()
  const saved = useSavedMonographs()
  const idsAtHome = new Set(useRecords('cabinet').map(item => item.productId))
  const recent = recentlyViewed(saved).map(entry => entry.product)
  const atHome = saved.map(entry => entry.product).filter(({ id }) => idsAtHome.has(id))

  async function handleClear() {
    const question = { title: t('reference.start.clear.title'), message: t('reference.start.clear.message') }
    if (await confirm({ ...question, confirmLabel: t('common.clear'), destructive: true }))
      await trySaving(() =>
        setViewedAt(
          account,
          recent.map(({ id }) => id),
          undefined,
        ),
      )
  }

  if (recent.length + atHome.length === 0)
    return (
      <EmptyState
        picture='book'
        title={t('reference.start.title')}
        hint={t('reference.start.hint')}
        secondaryAction={{ label: t('reference.start.scan'), icon: 'barcode-scan', onPress: () => navigate('Scanner') }}
      />
    )
  return (
    <Stack>
      <SavedEntries
        title={t('reference.start.recent')}
        action={{ label: t('common.clear'), onPress: handleClear }}
        products={recent}
        onOpen={onOpen}
      />
      <SavedEntries title={t('reference.start.cabinet')} products={sortBy(atHome, ['tradeName'])} onOpen={onOpen} />
    </Stack>
  )
}
