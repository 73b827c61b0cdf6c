export * from './ui/DiaryCharts'
export * from './ui/DiaryRow'
