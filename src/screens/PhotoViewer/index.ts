export { PhotoViewerScreen } from './PhotoViewerScreen'
