export * from './ui/OverlapAlerts'
