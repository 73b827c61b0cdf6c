import { useLayoutEffect } from 'react'
import { ScreenForEditors } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { useCanEdit, useEditedRecord } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'
import { ItemForm } from './ItemForm'
import { ItemView } from './ItemView'

export function ItemEditScreen({ navigation, route }: ScreenProps<'ItemEdit'>) {
  const t = useT()
  const canEdit = useCanEdit()
  const itemId = route.params?.itemId
  const { record: item, isDeleted } = useEditedRecord('cabinet', itemId)

  useLayoutEffect(
    () => navigation.setOptions({ title: t(itemId ? 'cabinet.item.title' : 'cabinet.item.newTitle') }),
    [itemId, navigation, t],
  )

  if (itemId && (!item || (isDeleted && !canEdit))) {
    const action = { label: t('cabinet.item.openCabinet'), onPress: () => navigate('Cabinet') }
    return (
      <Screen>
        <EmptyState icon='first-aid-kit' tone='grey' title={t('cabinet.item.gone')} action={action} />
      </Screen>
    )
  }
  if (item && !canEdit) return <ItemView item={item} />
  return (
    <ScreenForEditors>
      <ItemForm key={itemId} item={item} isDeleted={isDeleted} navigation={navigation} route={route} />
    </ScreenForEditors>
  )
}
