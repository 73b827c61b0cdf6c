import BootSplash from 'react-native-bootsplash'

export const hideSplash = () => void BootSplash.hide({ fade: true })
