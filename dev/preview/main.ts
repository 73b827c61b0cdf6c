import { AppRegistry } from 'react-native'
import '../../index.js'
import { name } from '../../app.json'
import './console'

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') })
