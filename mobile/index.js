import { AppRegistry } from 'react-native'
import { App } from './App'
import { name } from './app.json'
import { startListening } from '@app/alerts/listening'

startListening()
AppRegistry.registerComponent(name, () => App)
