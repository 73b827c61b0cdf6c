import { useEffect, useRef } from 'react'
import { ScrollView } from 'react-native'
import { makeStyles, spacing } from '@/shared/theme'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import type { ChoiceProps, OptionValue } from './option'

/** Underlined tabs that scroll sideways, out to the screen's edges. */
export function Tabs<Value extends OptionValue>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles()
  const strip = useRef<ScrollView>(null)
  const offsets = useRef(new Map<Value | undefined, number>())

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, (offsets.current.get(value) ?? 0) - spacing.xxl) })
  }, [value])

  return (
    <ScrollView
      ref={strip}
      horizontal
      role='tablist'
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => (
        <Touchable
          key={option.value}
          role='tab'
          aria-selected={option.value === value}
          onLayout={event => offsets.current.set(option.value, event.nativeEvent.layout.x)}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.current]}
        >
          <Text variant='strong' maxFontSizeMultiplier={1.5} tone={option.value === value ? 'green' : 'secondary'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { paddingHorizontal: 6 },
  tab: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 10,
    borderBottomWidth: 3,
    borderColor: colors.clear,
  },
  current: { borderColor: colors.brand },
}))
