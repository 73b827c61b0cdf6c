import { VectorTile } from '@mapbox/vector-tile'
import { metresBetween, type MetroStation } from '@sklyanka/core'
import { range, round } from 'es-toolkit'
import { PbfReader } from 'pbf'

/** The platforms of an interchange share a name, and a tile repeats the points just past its edge. */
const SAME_STATION_METRES = 1000

export function addStationsOf(data: ArrayBuffer, [z, x, y]: [number, number, number], stations: MetroStation[]) {
  const layer = new VectorTile(new PbfReader(data)).layers.metro_station
  if (!layer) return
  for (const index of range(layer.length)) {
    const { geometry, properties } = layer.feature(index).toGeoJSON(x, y, z)
    if (geometry.type !== 'Point' || !properties?.name) continue
    const [lon = 0, lat = 0] = geometry.coordinates.map(degrees => round(degrees, 5))
    const station = { name: String(properties.name), lat, lon }
    const isSame = (known: MetroStation) =>
      known.name === station.name && metresBetween(known, station) < SAME_STATION_METRES
    if (!stations.some(isSame)) stations.push(station)
  }
}
