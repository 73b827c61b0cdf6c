export { CartScreen } from './CartScreen'
