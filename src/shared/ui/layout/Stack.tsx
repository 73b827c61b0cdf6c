import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native'
import { spacing } from '@/shared/theme'

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none'
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify }
  // Unflattened, a browser would let `gap` override the `rowGap` or `columnGap` of `style`.
  return <View style={StyleSheet.flatten([layout, grow && styles.grow, style])} {...rest} />
}

interface RowProps extends StackProps {
  wrap?: boolean
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: RowProps) {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
})
