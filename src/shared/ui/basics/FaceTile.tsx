import type { Face } from '@sklyanka/core'
import { memo } from 'react'
import { View } from 'react-native'
import { drawFace } from '@/shared/drawings'
import { faceColours, useTheme } from '@/shared/theme'
import { DrawingView } from './DrawingView'

interface FaceTileProps extends Face {
  size?: number
}

function PlainFaceTile({ size = 48, ...face }: FaceTileProps) {
  const backgroundColor = faceColours[face.accent][useTheme().isDark ? 'dark' : 'light']
  return (
    <View style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }}>
      <DrawingView drawing={drawFace(face)} width={size} />
    </View>
  )
}

/** A medicine's face on its coloured square: `<FaceTile {...faceOf(item)} />`. */
export const FaceTile = memo(PlainFaceTile)
