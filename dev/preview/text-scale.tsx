import type { ComponentType } from 'react'
import { StyleSheet, type TextProps } from 'react-native-web'

/** `?textScale=2` stands for the phone's text size setting, which react-native-web ignores. */
export const textScale = Number(new URLSearchParams(location.search).get('textScale') ?? 1)

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>

export function withTextScale<Props extends ScalingProps>(Plain: ComponentType<Props>): ComponentType<Props> {
  if (textScale === 1) return Plain
  return function Scaled(props: Props) {
    const scale = props.allowFontScaling === false ? 1 : Math.min(textScale, props.maxFontSizeMultiplier || Infinity)
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {}
    const sizes = [fontSize && { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }]
    return <Plain {...props} style={[props.style, ...sizes]} />
  }
}
