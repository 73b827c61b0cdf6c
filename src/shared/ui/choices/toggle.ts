import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/shared/theme'

export interface ToggleProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

export const toggleStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.target, paddingVertical: spacing.xs },
})
