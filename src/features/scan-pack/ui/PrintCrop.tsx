import type { PrintArea, PrintReading } from '@sklyanka/core'
import { useState } from 'react'
import { Image, View } from 'react-native'
import { makeStyles } from '@/shared/theme'

const HEIGHT = 52

interface PrintCropProps extends Pick<PrintReading, 'photo'> {
  label: string
  uri: string
  area: PrintArea
}

/** One value's print, enlarged and upright. The room at its ends would show a character that the reader missed. */
export function PrintCrop({ label, uri, area, photo }: PrintCropProps) {
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  const scale = Math.min(width / (area.width + 1.5 * area.height), HEIGHT / (1.3 * area.height))
  const picture = {
    left: -area.x * scale,
    top: -area.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  }
  return (
    <View
      accessible
      role='img'
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.window}
    >
      <View style={[styles.pivot, { transform: [{ rotate: `${-area.angle}deg` }] }]}>
        <Image source={{ uri }} resizeMethod='scale' style={[styles.picture, picture]} />
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  window: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  pivot: { width: 1, height: 1 },
  picture: { position: 'absolute' },
}))
