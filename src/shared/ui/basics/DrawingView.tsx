import Svg, { G, Path } from 'react-native-svg'
import type { Drawing } from '@/shared/drawings'

interface DrawingViewProps {
  drawing: Drawing
  width: number
}

/** Always decorative: the text beside it carries the meaning. */
export function DrawingView({ drawing, width }: DrawingViewProps) {
  const height = (width * drawing.height) / drawing.width
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      <G strokeLinecap='round' strokeLinejoin='round'>
        {drawing.layers.map((layer, index) => (
          <Path key={index} fill='none' {...layer} />
        ))}
      </G>
    </Svg>
  )
}
