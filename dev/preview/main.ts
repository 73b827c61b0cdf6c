import { AppRegistry } from 'react-native'
import { enableScreens } from 'react-native-screens'
import '../../index.js'
import { name } from '../../app.json'
import './console'

// On by default on a phone. Without it, the tabs behind the open one stay within the keyboard's reach.
enableScreens()
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') })
