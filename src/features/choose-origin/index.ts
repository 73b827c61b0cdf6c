export * from './ui/LandmarkSheet'
export * from './ui/NoOriginNotice'
export * from './ui/PlaceFilters'
