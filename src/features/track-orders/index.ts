export * from './model/watch'
export * from './ui/OrderAction'
export * from './ui/OrderAlerts'
