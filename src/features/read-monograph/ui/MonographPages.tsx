import type { Monograph } from '@sklyanka/core'
import { type ReactNode, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Stack, Tabs } from '@/shared/ui'
import { MONOGRAPH_TABS, type MonographTab, TabContent } from './TabContent'

const TAB_STRIP = [1]

interface MonographPagesProps {
  monograph: Monograph
  /** Scrolls away above the tabs, which then stay in view. */
  head: ReactNode
  /** Follows the text of every tab. */
  children: ReactNode
}

export function MonographPages({ monograph, head, children }: MonographPagesProps) {
  const t = useT()
  const styles = useStyles()
  const [tab, setTab] = useState<MonographTab>('instructions')
  const scroller = useRef<ScrollView>(null)
  const positions = useRef({ scrolled: 0, tabs: 0 })

  // A section must open at its first line, wherever the last one was left.
  function handleTabChange(next: MonographTab) {
    const { scrolled, tabs } = positions.current
    scroller.current?.scrollTo({ y: Math.min(scrolled, tabs), animated: false })
    setTab(next)
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      stickyHeaderIndices={TAB_STRIP}
      scrollEventThrottle={16}
      onScroll={event => (positions.current.scrolled = event.nativeEvent.contentOffset.y)}
    >
      <Stack style={styles.head} onLayout={event => (positions.current.tabs = event.nativeEvent.layout.height)}>
        {head}
      </Stack>
      <View style={styles.tabs}>
        <Tabs
          label={t('reference.entry.tabs')}
          options={MONOGRAPH_TABS.map(value => ({ value, label: t(`reference.entry.${value}`) }))}
          value={tab}
          onChange={handleTabChange}
        />
      </View>
      <Stack gap='lg' style={styles.body}>
        <View role='tabpanel' aria-label={t(`reference.entry.${tab}`)}>
          <TabContent tab={tab} monograph={monograph} />
        </View>
        {children}
      </Stack>
    </ScrollView>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  head: { padding: spacing.gutter, paddingBottom: spacing.sm },
  tabs: { paddingHorizontal: spacing.gutter, backgroundColor: colors.background },
  body: { padding: spacing.gutter },
}))
