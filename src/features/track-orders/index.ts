export * from './model/watch'
export * from './ui/OrderAction'
export { OrderAlerts, OrderAlerts as ReadyOrderAlerts } from './ui/OrderAlerts'
