import type { ReadingType } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { Chip, Row } from '@/shared/ui'
import { READING_LOOKS } from './ReadingIcon'

interface TypeChipsProps<Type extends ReadingType> {
  types: readonly Type[]
  value: Type
  onChange: (type: Type) => void
}

export function TypeChips<Type extends ReadingType>({ types, value, onChange }: TypeChipsProps<Type>) {
  const t = useT()
  const { tints } = useTheme()
  return (
    <Row wrap role='radiogroup' aria-label={t('diary.form.type')}>
      {types.map(type => (
        <Chip
          key={type}
          role='radio'
          swatch={tints[type === value ? READING_LOOKS[type].tint : 'slate']}
          label={t(`diary.types.${type as ReadingType}`)}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  )
}
