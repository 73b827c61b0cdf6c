import type { CameraProps, CameraRef, GeoJSONSourceProps, GeoJSONSourceRef } from '@maplibre/maplibre-react-native'
import { invariant, isUndefined, omitBy } from 'es-toolkit'
import type { GeoJSONSource as WebSource, JumpToOptions, LayerSpecification, MapMouseEvent } from 'maplibre-gl'
import { Children, type ReactElement, use, useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { MapContext, nativeEventOf } from './MapView'

/** Half of the phone library's 44-point hitbox. */
const REACH = 22

function useMap() {
  const context = use(MapContext)
  invariant(context, 'This belongs inside a Map')
  return context
}

export function Camera({ ref, initialViewState, minZoom, maxZoom, maxBounds }: CameraProps) {
  const { map } = useMap()
  useEffect(() => {
    map.setMinZoom(minZoom).setMaxZoom(maxZoom).setMaxBounds(maxBounds)
    map.jumpTo(initialViewState as JumpToOptions)
  }, [map, initialViewState, minZoom, maxZoom, maxBounds])

  useImperativeHandle(ref, () => {
    const moves: Partial<CameraRef> = {
      easeTo: ({ center, zoom = map.getZoom(), duration = 500 }) => map.easeTo({ center, zoom, duration }),
      zoomTo: (zoom, { duration = 500 } = {}) => map.zoomTo(zoom, { duration }),
    }
    return moves as CameraRef
  }, [map])
  return null
}

/** Draws nothing itself: its source reads its props. */
export const Layer = () => null

export function GeoJSONSource({ ref, id = '', data, children, onPress, ...options }: GeoJSONSourceProps) {
  const { map, isStyleLoaded } = useMap()
  const text = typeof data === 'string' ? data : JSON.stringify(data)
  const layers = Children.toArray(children).map(child => (child as ReactElement<LayerSpecification>).props)

  // As on a phone, a new style drops every source, and each is added again once it has loaded.
  const show = useEffectEvent((features: GeoJSON.GeoJSON) => {
    const source = map.getSource<WebSource>(id)
    if (source) return void source.setData(features)
    map.addSource(id, { type: 'geojson', data: features, ...omitBy(options, isUndefined) })
    for (const layer of layers) map.addLayer({ ...layer, source: id } as LayerSpecification)
  })
  useEffect(() => {
    if (isStyleLoaded) show(JSON.parse(text))
  }, [isStyleLoaded, text])

  const handleClick = useEffectEvent(({ point: { x, y }, lngLat }: MapMouseEvent) => {
    const features = map
      .queryRenderedFeatures([
        [x - REACH, y - REACH],
        [x + REACH, y + REACH],
      ])
      .filter(feature => feature.source === id)
    if (features.length > 0) onPress?.(nativeEventOf({ features, lngLat: lngLat.toArray(), point: [x, y] }))
  })
  useEffect(() => map.on('click', event => handleClick(event)).unsubscribe, [map])

  useImperativeHandle(
    ref,
    () =>
      ({
        getClusterExpansionZoom: cluster => map.getSource<WebSource>(id)?.getClusterExpansionZoom(cluster),
      }) as GeoJSONSourceRef,
    [map, id],
  )
  return null
}
