import { listPrescriptions, type Prescription } from '@sklyanka/core'
import { chunk, range } from 'es-toolkit'
import { useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { EVERYONE, isForPerson, PersonFilter, personParamOf, usePersonChoice } from '@/entities/person'
import { usePhotoSources } from '@/entities/photo-attachment'
import { PrescriptionCard } from '@/entities/prescription'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useCanEdit, useRecords } from '@/shared/records'
import { ActionSheet, Button, ListScreen, Row, SearchField, Stack, useSheet } from '@/shared/ui'
import { NoPrescriptions } from './NoPrescriptions'

const GAP = 12
const NARROWEST_COLUMN = 156
/** A shorter list needs no search field. */
const SEARCHABLE_FROM = 7

export function PrescriptionsScreen({ navigation }: ScreenProps<'Prescriptions'>) {
  const t = useT()
  const canEdit = useCanEdit()
  const today = useToday()
  const all = useRecords('prescriptions')
  const people = useRecords('people')
  const [choice, setChoice] = usePersonChoice()
  const [query, setQuery] = useState('')
  const { width, fontScale } = useWindowDimensions()
  const columns = width >= 2 * NARROWEST_COLUMN * fontScale ? 2 : 1
  const shown = listPrescriptions(all, today, query).filter(prescription => isForPerson(prescription, choice))

  const personId = personParamOf(choice)
  const sources = usePhotoSources(source => navigation.navigate('PrescriptionEdit', { source, personId }))
  const addSheet = useSheet()

  function handleShowAll() {
    setChoice(EVERYONE)
    setQuery('')
  }

  const renderCard = (prescription?: Prescription) =>
    prescription && (
      <PrescriptionCard
        prescription={prescription}
        onPress={() => navigation.navigate('Prescription', { prescriptionId: prescription.id })}
      />
    )

  const renderRow = ({ item: row }: { item: Prescription[] }) => (
    <Row align='stretch' style={{ gap: GAP }}>
      {range(columns).map(column => (
        <Stack key={column} grow>
          {renderCard(row[column])}
        </Stack>
      ))}
    </Row>
  )

  const isSearchable = all.length >= SEARCHABLE_FROM || query !== ''
  const header = all.length > 0 && (isSearchable || people.length > 0) && (
    <>
      {isSearchable && <SearchField label={t('prescriptions.search')} value={query} onChangeText={setQuery} />}
      <PersonFilter value={choice} onChange={setChoice} />
    </>
  )

  return (
    <>
      <ListScreen
        data={chunk(shown, columns)}
        keyExtractor={([first]) => first?.id ?? ''}
        renderItem={renderRow}
        gap={GAP}
        header={header}
        empty={<NoPrescriptions sources={sources} onShowAll={all.length > 0 ? handleShowAll : undefined} />}
        footer={
          canEdit && all.length > 0 && <Button icon='plus' label={t('prescriptions.add')} onPress={addSheet.open} />
        }
      />
      <ActionSheet title={t('prescriptions.add')} actions={sources} {...addSheet.props} />
    </>
  )
}
