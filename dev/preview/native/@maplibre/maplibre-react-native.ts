export { Camera, GeoJSONSource, Layer } from '../../map/parts'
export { MapView as Map } from '../../map/MapView'
