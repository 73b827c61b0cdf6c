import { createElement } from 'react'
import * as web from 'react-native-web'
import { create } from 'zustand'
import { Image } from '../file-uris'
import { textScale, withTextScale } from '../text-scale'

export * from 'react-native-web'
export { Image }

const { State } = web.TextInput
Object.assign(State, { currentlyFocusedInput: () => State.currentlyFocusedField() })
Object.assign(web.PixelRatio, { getFontScale: () => textScale })
// Vite gives an imported file as a path, where Metro gives a number.
Object.assign(Image, { resolveAssetSource: (path: string) => ({ uri: new URL(path, location.href).href }) })

export const Text = withTextScale(web.Text)
export const TextInput = Object.assign(withTextScale(web.TextInput), { State })
export const useWindowDimensions = () => ({ ...web.useWindowDimensions(), fontScale: textScale })

// React Native Web reads the query at every render, and Chromium sends no event for a change that was already read.
const darkQuery = matchMedia('(prefers-color-scheme: dark)')
const useIsDark = create(() => darkQuery.matches)
darkQuery.addEventListener('change', ({ matches }) => useIsDark.setState(matches))
export const useColorScheme = () => (useIsDark() ? 'dark' : 'light')

/** The web switch has a colour of its own for the thumb when on. */
export const Switch = (props: web.SwitchProps) =>
  createElement(web.Switch, { ...props, activeThumbColor: props.thumbColor } as web.SwitchProps)
