export { CheckResultScreen } from './CheckResultScreen'
