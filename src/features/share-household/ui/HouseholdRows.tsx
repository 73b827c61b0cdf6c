import { householdLabel, openIn, useHouseholds } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { MenuRow, RowGroup } from '@/shared/ui'

export function HouseholdRows() {
  const t = useT()
  const shown = useHousehold()
  const others = useHouseholds().filter(household => household !== shown)
  return (
    <RowGroup title={others.length > 0 ? t('sharing.otherHouseholds') : undefined}>
      {others.map(household => (
        <MenuRow
          key={household.id}
          icon='swap-horizontal'
          title={householdLabel(household)}
          hint={t(household.membership ? `sharing.roles.${household.membership.role}.title` : 'sharing.private')}
          onPress={() => openIn(household, 'Sharing')}
        />
      ))}
      <MenuRow
        icon='qrcode-scan'
        tone='blue'
        title={t('sharing.join.title')}
        hint={t('sharing.join.hint')}
        onPress={() => navigate('JoinHousehold')}
      />
      <MenuRow
        icon='home-plus-outline'
        tone='blue'
        title={t('sharing.make.title')}
        hint={t('sharing.make.hint')}
        onPress={() => navigate('NewHousehold')}
      />
    </RowGroup>
  )
}
