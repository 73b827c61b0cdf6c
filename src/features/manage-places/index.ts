export * from './ui/PlaceCard'
export * from './ui/PlaceCards'
export * from './ui/PlaceSheet'
