export { CodeCamera, type SeenCode } from './CodeCamera'
export { PhotoCamera, type PhotoCameraHandle } from './PhotoCamera'
