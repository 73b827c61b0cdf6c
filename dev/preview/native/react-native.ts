import * as web from 'react-native-web'
import { textScale, withTextScale } from '../text-scale'

export * from 'react-native-web'

const { State } = web.TextInput
Object.assign(State, { currentlyFocusedInput: () => State.currentlyFocusedField() })
Object.assign(web.PixelRatio, { getFontScale: () => textScale })

export const Text = withTextScale(web.Text)
export const TextInput = Object.assign(withTextScale(web.TextInput), { State })
export const useWindowDimensions = () => ({ ...web.useWindowDimensions(), fontScale: textScale })
