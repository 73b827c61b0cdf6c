import type { Product } from '@sklyanka/core'
import { useMonograph } from '@/entities/monograph'
import { Alternative, Analogues, LoadFailure } from '@/features/find-medicine'
import { MonographPages } from '@/features/read-monograph'
import { apiErrorOf } from '@/shared/api'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { Disclaimer, EmptyState, LoadingState, Screen } from '@/shared/ui'
import { MonographHead } from './MonographHead'

export function MonographScreen({ navigation, route: { params } }: ScreenProps<'Monograph'>) {
  const t = useT()
  const { monograph, savedAt, error, retry } = useMonograph(params.productId)

  function renderAbsence() {
    if (!error) return <LoadingState />
    if (apiErrorOf(error)?.status !== 404)
      return <LoadFailure error={error} offlineHint={t('reference.entry.notSaved')} onRetry={retry} />
    return (
      <EmptyState
        icon='book-remove-outline'
        tone='grey'
        title={t('reference.entry.unknown.title')}
        hint={t('reference.entry.unknown.hint')}
        action={{ label: t('common.search'), icon: 'magnify', onPress: () => navigation.replace('Reference') }}
      />
    )
  }

  if (!monograph) return <Screen footer={<Disclaimer />}>{renderAbsence()}</Screen>
  const { product, alternative } = monograph
  const handleOpen = ({ id }: Product) => navigation.push('Monograph', { productId: id })
  return (
    <Screen scroll={false} padded={false} footer={<Disclaimer />}>
      <MonographPages
        key={product.id}
        monograph={monograph}
        head={<MonographHead product={product} savedAt={savedAt} />}
      >
        {alternative && (
          <Alternative
            product={alternative}
            isNamesake={alternative.tradeName === product.tradeName}
            onOpen={handleOpen}
          />
        )}
        <Analogues product={product} onOpen={handleOpen} />
      </MonographPages>
    </Screen>
  )
}
