export * from './model/orders'
export * from './model/wording'
export * from './ui/OrderCard'
