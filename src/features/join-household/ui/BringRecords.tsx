import { faceOf, itemName } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { compact, sortBy, uniq, xor } from 'es-toolkit'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { householdLabel } from '@/entities/household'
import { personLabel } from '@/entities/person'
import { shorten, useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold, useMembership } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { Button, Checkbox, EmptyState, FaceTile, MenuRow, RowGroup, Screen, showToast, Stack, Text } from '@/shared/ui'
import { bringableFrom, bringRecords, canBringInto } from '../model/bring'

const LONGEST_NAME = 60

const Choices = ({ title, children }: { title: string; children: ReactNode }) => (
  <RowGroup title={title}>
    <Stack gap='xs' style={styles.rows}>
      {children}
    </Stack>
  </RowGroup>
)

export function BringRecordsRow() {
  const t = useT()
  useMembership()
  if (!canBringInto(useHousehold())) return null
  return (
    <RowGroup>
      <MenuRow
        icon='transfer-right'
        title={t('sharing.bring.title')}
        hint={t('sharing.bring.hint')}
        onPress={() => navigate('BringRecords')}
      />
    </RowGroup>
  )
}

export function BringRecordsForm() {
  const t = useT()
  const household = useHousehold()
  const format = useFormat()
  const own = household.account.ownHousehold
  const [{ items, prescriptions }] = useState(() => bringableFrom(own))
  const [itemIds, setItemIds] = useState<string[]>([])
  const [prescriptionIds, setPrescriptionIds] = useState<string[]>([])
  const number = itemIds.length + prescriptionIds.length
  const bringing = useMutation({
    mutationFn: () => bringRecords(household, itemIds, prescriptionIds),
    onError: () => showToast(t('sharing.bring.notReady'), { kind: 'error' }),
    onSuccess() {
      showToast(t('sharing.bring.done'))
      navigate('Today')
    },
  })

  function takersOf(itemId: string) {
    const schedules = own.getRecords('schedules').filter(schedule => schedule.itemId === itemId)
    const names = uniq(schedules.map(({ personId }) => personLabel(own, personId))).join(', ')
    return names ? t('sharing.bring.takers', { names }) : undefined
  }

  const footer =
    number > 0 ? (
      <Button
        size='large'
        label={t('sharing.bring.action', { number })}
        loading={bringing.isPending}
        onPress={bringing.mutate}
      />
    ) : (
      <Button size='large' variant='outlined' label={t('sharing.bring.skip')} onPress={() => navigate('Today')} />
    )

  return (
    <Screen footer={footer}>
      <Text tone='secondary'>{t('sharing.bring.about', { name: householdLabel(household) })}</Text>
      {items.length + prescriptions.length === 0 && <EmptyState picture='cabinet' title={t('sharing.bring.nothing')} />}
      {items.length > 0 && (
        <Choices title={t('sharing.bring.medicines')}>
          {sortBy(items, [itemName]).map(item => (
            <Checkbox
              key={item.id}
              image={<FaceTile {...faceOf(item)} size={36} />}
              label={compact([shorten(itemName(item), LONGEST_NAME) || t('reminders.unnamed'), item.strength]).join(
                ' ',
              )}
              hint={compact([format.amount(own.getStock().get(item.id) ?? 0, item.unit), takersOf(item.id)]).join('\n')}
              value={itemIds.includes(item.id)}
              onChange={() => setItemIds(xor(itemIds, [item.id]))}
            />
          ))}
        </Choices>
      )}
      {prescriptions.length > 0 && (
        <Choices title={t('sharing.bring.prescriptions')}>
          {prescriptions.map(({ id, title, personId }) => (
            <Checkbox
              key={id}
              label={shorten(title, LONGEST_NAME)}
              hint={personId && personLabel(own, personId)}
              value={prescriptionIds.includes(id)}
              onChange={() => setPrescriptionIds(xor(prescriptionIds, [id]))}
            />
          ))}
        </Choices>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ rows: { paddingVertical: spacing.sm } })
