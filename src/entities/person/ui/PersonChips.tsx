import { shorten } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Chip, Row } from '@/shared/ui'
import { OWNER, type PersonChoice } from '../model/choice'
import { personLabel, usePeople } from '../model/label'

const LONGEST_NAME = 24

interface PersonChipsProps {
  label: string
  /** A choice that stands before the owner and the others. */
  extra?: { id: PersonChoice; name: string }
  value: PersonChoice
  onChange: (choice: PersonChoice) => void
}

export function PersonChips({ label, extra, value, onChange }: PersonChipsProps) {
  const household = useHousehold()
  const { tints, tones } = useTheme()
  const choices = [
    ...(extra ? [{ ...extra, swatch: tints.slate }] : []),
    { id: OWNER, name: personLabel(household, undefined), swatch: tones.green },
    ...usePeople().map(({ id, name, tint }) => ({ id, name, swatch: tints[tint] })),
  ]
  return (
    <Row wrap role='radiogroup' aria-label={label}>
      {choices.map(({ id, name, swatch }) => (
        <Chip
          key={id}
          role='radio'
          label={shorten(name, LONGEST_NAME)}
          aria-label={name}
          icon={id === value ? 'check' : undefined}
          swatch={swatch}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Row>
  )
}
