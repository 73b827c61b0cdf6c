import type { Face } from '@sklyanka/core'
import { makeStyles } from '@/shared/theme'
import { FaceTile, Icon, Stack, Text, Touchable, useLargeText } from '@/shared/ui'

interface FacedRowProps {
  face: Face
  name: string
  ingredients?: string
  details: string
  ruled?: boolean
  onPress: () => void
}

/** A medicine in a list to choose from. Large text takes the whole width, and twice the lines. */
export function FacedRow({ face, name, ingredients, details, ruled = true, onPress }: FacedRowProps) {
  const styles = useStyles()
  const isLargeText = useLargeText()
  const lines = (usual: number) => (isLargeText ? 2 * usual : usual)
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, ruled && styles.ruled]}>
      {!isLargeText && <FaceTile {...face} size={40} />}
      <Stack grow gap='none'>
        <Text variant='strong' numberOfLines={lines(3)}>
          {name}
        </Text>
        {ingredients ? (
          <Text variant='small' numberOfLines={lines(2)}>
            {ingredients}
          </Text>
        ) : null}
        <Text variant='small' tone='secondary' numberOfLines={lines(4)}>
          {details}
        </Text>
      </Stack>
      {!isLargeText && <Icon name='chevron-right' tone='secondary' />}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.largeButton,
    paddingVertical: 10,
  },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
}))
