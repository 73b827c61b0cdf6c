import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import { useInk, type Ink } from './useInk'

export type IconName = MaterialDesignIconsIconName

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
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? ink} />
}
