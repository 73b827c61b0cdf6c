import { View } from 'react-native'
import type { LinearGradientProps } from 'react-native-linear-gradient'

export function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: LinearGradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y)
  const paint = {
    position: 'absolute',
    inset: 0,
    borderRadius: 'inherit',
    background: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as const
  return (
    <View style={style}>
      <div style={paint} />
      {children}
    </View>
  )
}

export default LinearGradient
