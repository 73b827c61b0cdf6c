export { askAboutOverlaps } from './model/overlaps'
export * from './ui/OverlapAlerts'
