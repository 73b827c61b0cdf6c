import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useEveryone } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { useHousehold, useMembership } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { RowGroup, Stack, SwitchRow, trySaving } from '@/shared/ui'
import { chooseRinging, ringingChoicesOf, ringsHere } from '../model/ringing'

/** Draws nothing until the household is shared. */
export function RingingSwitches() {
  const t = useT()
  const household = useHousehold()
  const membership = useMembership()
  const everyone = useEveryone()
  useStore(ringingChoicesOf(household))
  if (!membership) return null

  const hintFor = (id: string) => {
    if (household.zones.has(id)) return t('sharing.ringing.otherZone')
    const others = everyone.filter(
      other =>
        other.id !== membership.personId &&
        membership.members.some(({ personId, ringsFor }) => personId === other.id && ringsFor.includes(id)),
    )
    return others.length > 0
      ? t('sharing.ringing.elsewhere', { names: others.map(({ label }) => label).join(', ') })
      : t('sharing.ringing.nowhereElse')
  }

  return (
    <RowGroup title={t('sharing.ringing.title')}>
      <Stack gap='sm' style={styles.rows}>
        {everyone.map(({ id, label }) => (
          <SwitchRow
            key={id}
            label={id === membership.personId ? t('sharing.ringing.mine') : label}
            hint={hintFor(id)}
            value={ringsHere(household, id)}
            onChange={rings => trySaving(() => chooseRinging(household, id, rings))}
          />
        ))}
      </Stack>
    </RowGroup>
  )
}

const styles = StyleSheet.create({ rows: { paddingVertical: spacing.sm } })
