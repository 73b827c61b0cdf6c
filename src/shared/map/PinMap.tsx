import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Layer,
  Map as MapView,
  type MapRef,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native'
import type { GeoPoint } from '@sklyanka/core'
import { clamp, compact, mapValues } from 'es-toolkit'
import { useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { logFailure } from '../events'
import { useTheme } from '../theme'
import { MAP_BOUNDS, mapStyles } from './map-style'
import { MapControls } from './MapControls'
import { asFeatures, type MapPin, pinLayers, pressedAmong, toLngLat } from './pins'
import { viewAround, viewOf, ZOOM } from './views'

interface PinMapProps {
  label: string
  pins: readonly MapPin[]
  /** Where the person is, or measures from. The map moves there whenever it or the pins change. */
  origin?: GeoPoint
  /** Marked with a halo. A map that opens with one starts on it. */
  chosen?: MapPin
  onPinPress: (id: string) => void
  /** The button that returns to the origin was pressed. */
  onReturn: () => void
}

export function PinMap({ label, pins, origin, chosen, onPinPress, onReturn }: PinMapProps) {
  const theme = useTheme()
  const map = useRef<MapRef>(null)
  const camera = useRef<CameraRef>(null)
  const source = useRef<GeoJSONSourceRef>(null)
  const homeView = useMemo(() => viewAround(origin, pins), [origin, pins])
  const [firstView] = useState(() => (chosen ? viewOf(chosen, ZOOM.house) : homeView))
  const [isLoaded, setLoaded] = useState(false)
  const shownView = useRef(homeView)

  // Given an object, the source would write out thousands of pins at every render.
  const pinData = useMemo(() => JSON.stringify(asFeatures(pins)), [pins])
  const layers = useMemo(
    () => mapValues(pinLayers(theme), group => group.map(layer => <Layer key={layer.id} {...layer} />)),
    [theme],
  )

  useEffect(() => {
    if (!isLoaded || shownView.current === homeView) return
    shownView.current = homeView
    camera.current?.easeTo(homeView)
  }, [isLoaded, homeView])

  async function handlePress({ features, lngLat }: PressEventWithFeatures) {
    const pressed = pressedAmong(features, lngLat)
    if (pressed?.pinId) onPinPress(pressed.pinId)
    if (pressed?.clusterId === undefined) return
    const zoom = await source.current?.getClusterExpansionZoom(pressed.clusterId)
    camera.current?.easeTo({ center: toLngLat(pressed), zoom })
  }

  async function handleZoom(step: number) {
    const zoom = await map.current?.getZoom()
    if (zoom) camera.current?.zoomTo(clamp(Math.round(zoom) + step, ZOOM.least, ZOOM.most), { duration: 250 })
  }

  function handleReturn() {
    camera.current?.easeTo(homeView)
    onReturn()
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        mapStyle={theme.isDark ? mapStyles.dark : mapStyles.light}
        // The default surface view is drawn outside the view tree, so it would not fade or slide with its screen.
        androidView='texture'
        attribution={false}
        logo={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={() => setLoaded(true)}
      >
        <Camera
          ref={camera}
          initialViewState={firstView}
          minZoom={ZOOM.least}
          maxZoom={ZOOM.most}
          maxBounds={MAP_BOUNDS}
        />
        <GeoJSONSource id='chosen' data={asFeatures(compact([chosen]))}>
          {layers.chosen}
        </GeoJSONSource>
        <GeoJSONSource
          id='pins'
          ref={source}
          data={pinData}
          cluster
          clusterRadius={48}
          clusterMaxZoom={ZOOM.lastClustered}
          onPress={({ nativeEvent }) => handlePress(nativeEvent).catch(logFailure)}
        >
          {layers.pins}
        </GeoJSONSource>
        <GeoJSONSource id='origin' data={asFeatures(compact([origin]))}>
          {layers.origin}
        </GeoJSONSource>
      </MapView>
      <MapControls onZoom={step => handleZoom(step).catch(logFailure)} onReturn={handleReturn} />
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })
