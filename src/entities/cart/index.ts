export * from './model/cart'
export * from './ui/CartButton'
