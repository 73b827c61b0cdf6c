import { shorten } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { Chip, Row } from '@/shared/ui'
import { FOUNDER_CHOICE, type PersonChoice } from '../model/choice'
import { useEveryone } from '../model/label'

const LONGEST_NAME = 24

interface PersonChipsProps {
  label: string
  /** A choice that stands before the people. */
  extra?: { id: PersonChoice; name: string }
  value: PersonChoice
  onChange: (choice: PersonChoice) => void
}

export function PersonChips({ label, extra, value, onChange }: PersonChipsProps) {
  const { tints, tones } = useTheme()
  const choices = [
    ...(extra ? [{ ...extra, swatch: tints.slate }] : []),
    ...useEveryone().map(({ id, label: name, tint }) => ({
      id: id || FOUNDER_CHOICE,
      name,
      swatch: tint ? tints[tint] : tones.green,
    })),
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
