export * from './medicine-index'
export { groupByPresentation, presentationKeyOf, strengthKeyOf } from './presentation'
export * from './schema'
