export { ExportCard } from './ui/ExportCard'
export { ImportCard } from './ui/ImportCard'
