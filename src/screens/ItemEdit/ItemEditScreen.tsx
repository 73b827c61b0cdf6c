import { useLayoutEffect } from 'react'
import { useT } from '@/shared/i18n'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { useEditedRecord } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'
import { ItemForm } from './ItemForm'

export function ItemEditScreen({ navigation, route }: ScreenProps<'ItemEdit'>) {
  const t = useT()
  const itemId = route.params?.itemId
  const { record: item, isDeleted } = useEditedRecord('cabinet', itemId)

  useLayoutEffect(
    () => navigation.setOptions({ title: t(itemId ? 'cabinet.item.title' : 'cabinet.item.newTitle') }),
    [itemId, navigation, t],
  )

  if (itemId && !item) {
    const action = { label: t('cabinet.item.openCabinet'), onPress: () => navigate('Cabinet') }
    return (
      <Screen>
        <EmptyState icon='first-aid-kit' tone='grey' title={t('cabinet.item.gone')} action={action} />
      </Screen>
    )
  }
  return <ItemForm key={itemId} item={item} isDeleted={isDeleted} navigation={navigation} route={route} />
}
