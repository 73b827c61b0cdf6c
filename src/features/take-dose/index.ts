export { takeDoses } from './model/answers'
