export * from './ui/RunningOutAlerts'
