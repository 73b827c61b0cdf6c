export { QuickSetUpScreen } from './QuickSetUpScreen'
