import type { TextRange } from '@sklyanka/core'
import { makeStyles } from '@/shared/theme'
import { Text, type TextProps } from '@/shared/ui'

interface MarkedTextProps extends TextProps {
  text: string
  /** In order of their starts. */
  ranges?: TextRange[]
}

/** "2–3 раза" cut at the dash would begin a line with "3 раза". */
const withRangesWhole = (text: string) =>
  text.replace(/(\d)( ?)([-–−]) ?(?=\d)/g, (_, digit, space, dash) =>
    [digit, dash, ''].join(space ? '\u2060\u00a0' : '\u2060'),
  )

export function MarkedText({ text, ranges = [], ...rest }: MarkedTextProps) {
  const styles = useStyles()
  const apart = ranges.filter(({ start }, place) => start >= (ranges[place - 1]?.end ?? 0))
  if (apart.length === 0) return <Text {...rest}>{withRangesWhole(text)}</Text>
  return (
    <Text {...rest}>
      {apart.flatMap(({ start, end }, place) => [
        withRangesWhole(text.slice(apart[place - 1]?.end ?? 0, start)),
        <Text key={start} variant={rest.variant} style={styles.marked}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {withRangesWhole(text.slice(apart[apart.length - 1]?.end))}
    </Text>
  )
}

const useStyles = makeStyles(({ tones }) => ({ marked: { fontWeight: '700', backgroundColor: tones.amber.tint } }))
