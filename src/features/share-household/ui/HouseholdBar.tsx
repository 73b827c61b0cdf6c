import { householdLabel, useHouseholds } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { useHousehold, useMembership } from '@/shared/records'
import { switchHousehold } from '@/shared/session'
import { makeStyles } from '@/shared/theme'
import { Icon, OptionSheet, Text, Touchable, useSheet } from '@/shared/ui'

const MAX_TEXT_SCALE = 1.3

interface HouseholdBarProps {
  onSwitched: () => void
}

/** Names the household on show, and switches it. Draws nothing for someone who has only one. */
export function HouseholdBar({ onSwitched }: HouseholdBarProps) {
  const t = useT()
  const styles = useStyles()
  const sheet = useSheet()
  const shown = useHousehold()
  const households = useHouseholds()
  const isViewer = useMembership()?.role === 'viewer'
  if (households.length < 2) return null

  // The role goes first, since a long name is cut off.
  const name = (isViewer ? `${t('sharing.viewOnly.title')} · ` : '') + householdLabel(shown)
  return (
    <>
      <Touchable aria-label={t('sharing.switch', { name })} onPress={sheet.open} style={styles.bar}>
        <Icon name={isViewer ? 'eye-outline' : 'account-group-outline'} tone='green' />
        <Text variant='label' tone='green' numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.name}>
          {name}
        </Text>
        <Icon name='unfold-more-horizontal' tone='green' />
      </Touchable>
      <OptionSheet
        title={t('sharing.households')}
        options={households.map(household => ({ value: household.id, label: householdLabel(household) }))}
        value={shown.id}
        onChange={id => switchHousehold(id).then(onSwitched)}
        {...sheet.props}
      />
    </>
  )
}

const useStyles = makeStyles(({ spacing, tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.gutter,
    backgroundColor: tones.green.tint,
  },
  name: { flex: 1 },
}))
