export { Statistics } from './ui/Statistics'
