import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import Svg, { Path } from 'react-native-svg'
import { OWN_ICONS } from './own-icons'
import { useInk, type Ink } from './useInk'

export type IconName = MaterialDesignIconsIconName | keyof typeof OWN_ICONS

const isOwn = (name: IconName): name is keyof typeof OWN_ICONS => name in OWN_ICONS

interface IconProps {
  name: IconName
  size?: number
  tone?: Ink | 'brand'
  /** A colour from the theme, where no tone fits. */
  color?: string
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, tone = 'text', color }: IconProps) {
  const ink = useInk(tone)
  if (!isOwn(name)) return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? ink} />
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 24 24'>
      <Path d={OWN_ICONS[name]} fill='none' stroke={color ?? ink} strokeWidth={2} strokeLinejoin='round' />
    </Svg>
  )
}
