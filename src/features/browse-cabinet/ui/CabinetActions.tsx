import { CABINET_SORTS } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { IconButton, OptionSheet, Row, useSheet } from '@/shared/ui'
import { useCabinetSort } from '../model/useCabinetList'

interface CabinetActionsProps {
  isCabinetEmpty: boolean
  isSearching: boolean
  onSearchingChange: (isSearching: boolean) => void
}

/** The header's buttons. */
export function CabinetActions({ isCabinetEmpty, isSearching, onSearchingChange }: CabinetActionsProps) {
  const t = useT()
  const { sort } = useCabinetSort()
  const sortSheet = useSheet()
  return (
    <Row gap='none'>
      {!isCabinetEmpty && (
        <>
          <IconButton
            icon='magnify'
            variant={isSearching ? 'tinted' : 'plain'}
            label={t('cabinet.search')}
            aria-expanded={isSearching}
            onPress={() => onSearchingChange(!isSearching)}
          />
          <IconButton icon='sort' label={t('cabinet.sort.title')} onPress={sortSheet.open} />
        </>
      )}
      <IconButton icon='home-city-outline' label={t('cabinet.places.title')} onPress={() => navigate('Places')} />
      <OptionSheet
        title={t('cabinet.sort.title')}
        options={CABINET_SORTS.map(value => ({ value, label: t(`cabinet.sort.${value}`) }))}
        value={sort}
        onChange={chosen => useCabinetSort.setState({ sort: chosen })}
        {...sortSheet.props}
      />
    </Row>
  )
}
