import type { Monograph } from '@sklyanka/core'
import { type ReactNode, useDeferredValue, useRef, useState } from 'react'
import { Keyboard, ScrollView, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { IconButton, SearchField, Stack, Tabs } from '@/shared/ui'
import type { Destination } from './ChapterText'
import { Contents } from './Contents'
import { FoundInEntry } from './FoundInEntry'
import { MONOGRAPH_TABS, type MonographTab, TabContent } from './TabContent'

const TAB_STRIP = [1]
const SHORTEST_QUERY = 2
/** Leaves the heading above a paragraph in view. */
const ROOM_ABOVE = 96

type Place = Omit<Destination, 'ref' | 'onLayout'>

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
  const [isSearching, setSearching] = useState(false)
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const [jump, setJump] = useState<{ count: number; place?: Place }>({ count: 0 })
  const scroller = useRef<ScrollView>(null)
  const [panel, wanted] = [useRef<View>(null), useRef<View>(null)]
  const positions = useRef({ scrolled: 0, tabs: 0, jumpsMade: 0 })
  const { sections } = monograph

  // A section must open at its first line, wherever the last one was left.
  function handleTabChange(next: MonographTab) {
    const { scrolled, tabs } = positions.current
    scroller.current?.scrollTo({ y: Math.min(scrolled, tabs), animated: false })
    setJump({ count: jump.count })
    setTab(next)
  }

  function handleOpen(place: Place) {
    Keyboard.dismiss()
    setSearching(false)
    setTab(place.kind === 'usage' ? 'dosage' : place.kind)
    setJump({ count: jump.count + 1, place })
  }

  function handleClose() {
    const { scrolled } = positions.current
    setSearching(false)
    requestAnimationFrame(() => scroller.current?.scrollTo({ y: scrolled, animated: false }))
  }

  function handleWantedLayout() {
    if (!panel.current || positions.current.jumpsMade === jump.count) return
    positions.current.jumpsMade = jump.count
    wanted.current?.measureLayout(panel.current, (_, top) =>
      scroller.current?.scrollTo({ y: positions.current.tabs + Math.max(0, top - ROOM_ABOVE), animated: false }),
    )
  }

  return (
    <View style={styles.fill}>
      <View style={isSearching ? styles.hidden : styles.fill}>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          stickyHeaderIndices={TAB_STRIP}
          scrollEventThrottle={16}
          onScroll={event => isSearching || (positions.current.scrolled = event.nativeEvent.contentOffset.y)}
        >
          <Stack
            style={styles.head}
            onLayout={event => isSearching || (positions.current.tabs = event.nativeEvent.layout.height)}
          >
            {head}
          </Stack>
          <View>
            <View style={styles.strip}>
              <View style={styles.tabs}>
                <Tabs
                  label={t('reference.entry.tabs')}
                  options={MONOGRAPH_TABS.map(value => ({ value, label: t(`reference.entry.${value}`) }))}
                  value={tab}
                  onChange={handleTabChange}
                />
              </View>
              {sections.length > 0 && (
                <View style={styles.stripEnd}>
                  <IconButton
                    icon='text-search'
                    tone='green'
                    label={t('reference.within.open')}
                    onPress={() => setSearching(true)}
                  />
                </View>
              )}
            </View>
          </View>
          <Stack gap='lg' style={styles.body}>
            <View ref={panel} collapsable={false} role='tabpanel' aria-label={t(`reference.entry.${tab}`)}>
              <TabContent
                key={jump.count}
                tab={tab}
                monograph={monograph}
                destination={jump.place && { ...jump.place, ref: wanted, onLayout: handleWantedLayout }}
              />
            </View>
            {children}
          </Stack>
        </ScrollView>
      </View>
      {isSearching && (
        <View style={styles.fill}>
          <View style={styles.searchBar}>
            <Stack grow>
              <SearchField label={t('reference.within.label')} value={typed} onChangeText={setTyped} />
            </Stack>
            <IconButton
              icon='book-open-page-variant-outline'
              variant='tinted'
              label={t('reference.within.close')}
              onPress={handleClose}
            />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps='handled'
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={styles.body}
          >
            {query.length >= SHORTEST_QUERY ? (
              <FoundInEntry key={query} sections={sections} query={query} onOpen={handleOpen} />
            ) : (
              <Contents sections={sections} onOpen={handleOpen} />
            )}
          </ScrollView>
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  head: { padding: spacing.gutter, paddingBottom: spacing.sm },
  strip: { flexDirection: 'row', backgroundColor: colors.background },
  tabs: { flex: 1, paddingHorizontal: spacing.gutter },
  stripEnd: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  body: { padding: spacing.gutter },
  hidden: { display: 'none' },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
}))
