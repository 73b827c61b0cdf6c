export * from './ui/CartLineCard'
