import type { CabinetItem } from '@sklyanka/core'
import { useState } from 'react'
import {
  askAndDeleteItem,
  FaceField,
  MedicineFields,
  PackFields,
  PackPhotoField,
  PurposeFields,
  StockFields,
  useItemForm,
} from '@/features/edit-item'
import { IngredientSuggestions, MedicineSuggestions } from '@/features/find-medicine'
import { useT } from '@/shared/i18n'
import { navigate, type ScreenProps } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import {
  AlertCard,
  Button,
  Disclaimer,
  FormScreen,
  MenuRow,
  showToast,
  Stack,
  useDiscardGuard,
  useLargeText,
} from '@/shared/ui'
import { ItemOverview } from './ItemOverview'

const SCANNING_ROUTES = ['Scanner', 'PackEntry', 'RecentChecks', 'CheckResult']

interface ItemFormProps extends ScreenProps<'ItemEdit'> {
  item: CabinetItem | undefined
  isDeleted: boolean
}

export function ItemForm({ item, isDeleted, navigation, route }: ItemFormProps) {
  const t = useT()
  const household = useHousehold()
  const editor = useItemForm(item, route.params)
  const isLargeText = useLargeText()
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)
  const isWaiting = editor.form.formState.isSubmitting || isAddingPhoto
  const leave = useDiscardGuard(editor.hasChanges)
  const scanningStart = navigation.getState().routes.findIndex(({ name }) => SCANNING_ROUTES.includes(name))
  const isScanned = !item && scanningStart > 0

  /** Returns to the screen that asked for the scan. A scan begun on any tab ends on the cabinet. */
  const endScanning = () =>
    scanningStart > 1
      ? navigation.pop(navigation.getState().routes.length - scanningStart)
      : navigate('Cabinet', { placeId: route.params?.placeId })

  const saveAnd = (goOn?: (itemId: string) => void) =>
    editor.saveThen((itemId, { name }) => {
      showToast(item ? t('common.saved') : t('cabinet.item.added', { name }))
      leave(goOn && (() => goOn(itemId)))
    })

  const handleCreateSchedule =
    item && !editor.hasChanges
      ? () => navigation.navigate('ScheduleEditor', { itemId: item.id })
      : saveAnd(itemId => navigation.replace('ScheduleEditor', { itemId }))

  const handleSaveAndScan = saveAnd(() => navigation.popTo('Scanner', { intent: 'add' }, { merge: true }))
  const saveAndScan = isScanned && (
    <Button variant='text' label={t('cabinet.item.saveAndScan')} disabled={isWaiting} onPress={handleSaveAndScan} />
  )

  const footer = (
    <>
      <Button
        size='large'
        label={t('common.save')}
        loading={isWaiting}
        onPress={saveAnd(isScanned ? endScanning : undefined)}
      />
      {!isLargeText && saveAndScan}
    </>
  )

  const productId = item?.productId
  return (
    <FormScreen footer={footer}>
      {isDeleted && <AlertCard announce tone='amber' message={t('deleted.meanwhile')} />}
      {item && !isDeleted && <ItemOverview item={item} onAdd={editor.form.setFocus} />}
      <MedicineFields {...editor} Suggestions={MedicineSuggestions} IngredientSuggestions={IngredientSuggestions} />
      <PurposeFields {...editor} />
      <FaceField {...editor} />
      <StockFields {...editor} />
      <PackFields {...editor} />
      <PackPhotoField {...editor} onBusyChange={setIsAddingPhoto} />
      <Stack gap='none'>
        <MenuRow
          icon='calendar-plus'
          title={t('cabinet.item.createSchedule')}
          disabled={isWaiting}
          onPress={handleCreateSchedule}
        />
        {productId && (
          <MenuRow
            icon='book-open-page-variant-outline'
            title={t('scan.result.reference')}
            onPress={() => navigation.navigate('Monograph', { productId })}
          />
        )}
        {item && !isDeleted && (
          <MenuRow
            icon='trash-can-outline'
            tone='red'
            chevron={false}
            title={t('cabinet.item.delete')}
            onPress={async () => (await askAndDeleteItem(household, item)) && leave()}
          />
        )}
      </Stack>
      {isLargeText && saveAndScan}
      <Disclaimer />
    </FormScreen>
  )
}
