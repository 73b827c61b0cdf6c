export { App } from './App'
export { startServices } from './services'
