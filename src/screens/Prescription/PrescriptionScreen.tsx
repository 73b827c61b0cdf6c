import { isPrescriptionExpired, photosOf } from '@sklyanka/core'
import { PersonTag } from '@/entities/person'
import { ValidityBadge } from '@/entities/prescription'
import { askAndDeletePrescription } from '@/features/edit-prescription'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useCanEdit, useHousehold, useRecord } from '@/shared/records'
import { Button, Card, Disclaimer, EmptyState, IconButton, KeyValueRow, Row, Screen, Stack, Text } from '@/shared/ui'
import { PrescribedMedicines } from './PrescribedMedicines'
import { PrescriptionPages } from './PrescriptionPages'

export function PrescriptionScreen({ navigation, route: { params } }: ScreenProps<'Prescription'>) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const today = useToday()
  const prescription = useRecord('prescriptions', params.prescriptionId)
  const showList = () => navigation.popTo('Prescriptions')

  if (!prescription) {
    const action = { label: t('prescriptions.empty.showAll'), onPress: showList }
    return (
      <Screen>
        <EmptyState icon='file-remove-outline' tone='grey' title={t('prescriptions.gone')} action={action} />
      </Screen>
    )
  }

  const { title, personId, doctorSpecialty, issuedOn, validUntil, note, medicines = [] } = prescription
  const footer = (
    <Row>
      <Stack grow>
        <Button
          size='large'
          icon='pencil-outline'
          label={t('common.edit')}
          onPress={() => navigation.navigate('PrescriptionEdit', params)}
        />
      </Stack>
      <IconButton
        variant='tinted'
        tone='red'
        size={56}
        icon='trash-can-outline'
        label={t('prescriptions.delete.action')}
        onPress={async () => (await askAndDeletePrescription(household, prescription)) && showList()}
      />
    </Row>
  )

  return (
    <Screen footer={canEdit && footer}>
      <Stack gap='sm'>
        <Text role='heading' variant='title'>
          {title}
        </Text>
        <Row wrap>
          <ValidityBadge prescription={prescription} />
          <PersonTag personId={personId} />
        </Row>
      </Stack>
      <PrescriptionPages photos={photosOf('prescriptions', prescription)} />
      <Card>
        <KeyValueRow label={t('prescriptions.fields.doctorSpecialty')} value={doctorSpecialty} />
        <KeyValueRow label={t('prescriptions.fields.issuedOn')} value={format.day(issuedOn)} />
        <KeyValueRow
          label={t('prescriptions.fields.validUntil')}
          value={validUntil && format.day(validUntil)}
          tone={isPrescriptionExpired(prescription, today) ? 'red' : undefined}
        />
      </Card>
      {medicines.length > 0 && <PrescribedMedicines medicines={medicines} />}
      {note ? (
        <Card>
          <Text variant='small' tone='secondary'>
            {t('prescriptions.fields.note')}
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      {canEdit && (
        <Button
          variant='outlined'
          icon='file-document-plus-outline'
          label={t('prescriptions.renewal.add')}
          onPress={() => navigation.navigate('PrescriptionEdit', { renewedId: prescription.id })}
        />
      )}
      {medicines.length > 0 && <Disclaimer />}
    </Screen>
  )
}
