import type { Chapter, FoundParagraph } from '@sklyanka/core'
import { type RefObject, useEffect, useState } from 'react'
import { View } from 'react-native'
import { ParagraphText } from '@/entities/monograph'
import { makeStyles } from '@/shared/theme'
import { Icon, Stack, Text, Touchable } from '@/shared/ui'

/** A chapter may have a thousand paragraphs. A screenful is drawn at once, and the rest between the person's touches. */
const DRAWN_AT_FIRST = 10
const DRAWN_NEXT = 60
const DRAWING_PAUSE_MS = 100

/** A paragraph to bring into view. */
export interface Destination extends Pick<FoundParagraph, 'kind' | 'chapter' | 'place' | 'ranges'> {
  ref: RefObject<View | null>
  onLayout: () => void
}

interface ChapterTextProps {
  chapter: Chapter
  opensUnfolded: boolean
  destination?: Destination
}

export function ChapterText({ chapter: { heading, paragraphs }, opensUnfolded, destination }: ChapterTextProps) {
  const styles = useStyles()
  const [isUnfolded, setUnfolded] = useState(opensUnfolded || !!destination)
  const [limit, setLimit] = useState((destination?.place ?? 0) + DRAWN_AT_FIRST)

  useEffect(() => {
    if (!isUnfolded || limit >= paragraphs.length) return undefined
    const timer = setTimeout(() => setLimit(limit + DRAWN_NEXT), DRAWING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [isUnfolded, limit, paragraphs])

  return (
    <View style={!!heading && styles.ruled}>
      {heading ? (
        <Touchable aria-expanded={isUnfolded} onPress={() => setUnfolded(!isUnfolded)} style={styles.heading}>
          <Stack grow>
            <Text variant='strong' tone={isUnfolded ? 'green' : 'text'} maxFontSizeMultiplier={1.6}>
              {heading}
            </Text>
          </Stack>
          <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} tone='secondary' />
        </Touchable>
      ) : null}
      {isUnfolded && (
        <Stack gap='sm' style={styles.text}>
          {paragraphs.slice(0, limit).map((paragraph, place) =>
            place === destination?.place ? (
              <View key={place} ref={destination.ref} onLayout={destination.onLayout}>
                <ParagraphText paragraph={paragraph} ranges={destination.ranges} />
              </View>
            ) : (
              <ParagraphText key={place} paragraph={paragraph} />
            ),
          )}
        </Stack>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeButton,
    paddingVertical: spacing.sm,
  },
  text: { paddingBottom: spacing.md },
}))
