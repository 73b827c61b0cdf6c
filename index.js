import { AppRegistry } from 'react-native'
import { name } from './app.json'
import { App, startServices } from './src/app'

startServices()
AppRegistry.registerComponent(name, () => App)
