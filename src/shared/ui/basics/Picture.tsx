import { memo } from 'react'
import { useWindowDimensions } from 'react-native'
import { drawPicture, type PictureName } from '@/shared/drawings'
import { useTheme } from '@/shared/theme'
import { Appear } from './Appear'
import { DrawingView } from './DrawingView'

interface PictureProps {
  name: PictureName
  /** On a usual phone. It shrinks on a short screen and under large text, to leave the words their room. */
  width?: number
}

const USUAL_HEIGHT = 844

function PlainPicture({ name, width = 240 }: PictureProps) {
  const theme = useTheme()
  const { height, fontScale } = useWindowDimensions()
  const scale = Math.min(1, height / USUAL_HEIGHT / Math.sqrt(fontScale))
  return (
    <Appear>
      <DrawingView drawing={drawPicture(name, theme)} width={Math.round(width * scale)} />
    </Appear>
  )
}

export const Picture = memo(PlainPicture)
