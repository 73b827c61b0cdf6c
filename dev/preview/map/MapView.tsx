import type { MapProps, MapRef } from '@maplibre/maplibre-react-native'
import type { Map as WebMap, StyleSpecification } from 'maplibre-gl'
import { createContext, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { fromPreviewServer, loadMapLibrary, withoutTiles } from './open-map'

export const MapContext = createContext<{ map: WebMap; isStyleLoaded: boolean } | undefined>(undefined)

const NO_TILES = 'No map tiles. To add the streets, run “npm run map -- FOLDER” and reload: see docs/map.md.'
const NO_WEBGL = 'This browser cannot draw the map. The list has the same pharmacies.'

const styles = {
  map: { position: 'absolute', inset: 0 },
  note: {
    position: 'absolute',
    inset: '8px 8px auto',
    margin: 0,
    padding: 8,
    borderRadius: 8,
    font: '13px Roboto',
    color: '#fff',
    background: '#262626',
  },
} as const

/** Only the fields that the app reads are filled in. */
export const nativeEventOf = (nativeEvent: unknown) => ({ nativeEvent }) as never

export function MapView({ ref, mapStyle, children, ...props }: MapProps) {
  const container = useRef<HTMLDivElement>(null)
  const [opened, setOpened] = useState<{ map: WebMap; hasTiles: boolean }>()
  const [loadedStyle, setLoadedStyle] = useState<MapProps['mapStyle']>()
  const [note, setNote] = useState('')

  const open = useEffectEvent(({ library, hasTiles }: Awaited<ReturnType<typeof loadMapLibrary>>) => {
    if (!container.current) return undefined
    const map = new library.Map({
      container: container.current,
      attributionControl: false,
      dragRotate: props.touchRotate,
      touchPitch: props.touchPitch,
      locale: { 'Map.Title': props.accessibilityLabel ?? '' },
      transformRequest: fromPreviewServer,
    })
    // For the browser's console, and for tests.
    Object.assign(globalThis, { previewMap: map })
    setOpened({ map, hasTiles })
    setNote(hasTiles ? '' : NO_TILES)
    return map
  })
  useEffect(() => {
    const opening = loadMapLibrary()
      .then(loaded => open(loaded))
      .catch(() => setNote(NO_WEBGL))
    return () => void opening.then(map => map?.remove())
  }, [])

  const handleStyleLoad = useEffectEvent(() => {
    setLoadedStyle(mapStyle)
    props.onDidFinishLoadingStyle?.(nativeEventOf(null))
  })
  useEffect(() => {
    if (!opened) return undefined
    const style = mapStyle as StyleSpecification
    const { unsubscribe } = opened.map.on('style.load', () => handleStyleLoad())
    opened.map.setStyle(opened.hasTiles ? style : withoutTiles(style), { diff: false })
    return () => {
      unsubscribe()
      setLoadedStyle(undefined)
    }
  }, [opened, mapStyle])

  useImperativeHandle(ref, () => ({ getZoom: async () => opened?.map.getZoom() }) as MapRef, [opened])

  return (
    <>
      <div ref={container} style={styles.map} />
      {note && <p style={styles.note}>{note}</p>}
      {opened && (
        <MapContext value={{ map: opened.map, isStyleLoaded: loadedStyle === mapStyle }}>{children}</MapContext>
      )}
    </>
  )
}
