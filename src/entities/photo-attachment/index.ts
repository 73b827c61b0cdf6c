export { usePhotoSources } from './model/sources'
export { PhotoField } from './ui/PhotoField'
