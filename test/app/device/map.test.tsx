import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { TurboModuleRegistry } from 'react-native'

const nativeModules = {
  MLRNLogModule: { onLog: () => ({ remove() {} }), setLogLevel() {} },
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: async () => 13 },
}
const { getEnforcing } = TurboModuleRegistry
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (name.startsWith('MLRN') ? (nativeModules[name] ?? {}) : getEnforcing(name)))
const { PinMap } = require('@/shared/map')

const PLACE = [37.6, 55.7]
const onPinPress = jest.fn()

function pressPin(properties: object) {
  const features = [{ type: 'Feature', geometry: { type: 'Point', coordinates: PLACE }, properties }]
  const source = screen.UNSAFE_getAllByType('MLRNGeoJSONSource').find(({ props }) => props.id === 'pins')
  fireEvent(source, 'press', { nativeEvent: { features, lngLat: PLACE } })
}

beforeEach(() => {
  const pins = [{ id: 'pharmacy', lon: PLACE[0], lat: PLACE[1] }]
  render(<PinMap label='Map' pins={pins} onPinPress={onPinPress} onReturn={() => {}} />)
  fireEvent(
    screen.root.find(({ props }) => props.onLayout),
    'layout',
  )
})

it('gives the native map only loose files under the app’s own assets to load', () => {
  const style = screen.UNSAFE_getByType('MLRNMapView').props.mapStyle
  expect(style.match(/\w+:\/\/[^"]+/g)).toEqual([
    'asset://map/glyphs/{fontstack}/{range}.pbf',
    'asset://map/tiles/{z}/{x}/{y}.pbf',
  ])
})

it('tells of a pressed pin', () => {
  pressPin({ pinId: 'pharmacy' })
  expect(onPinPress).toHaveBeenCalledWith('pharmacy')
})

it('opens a pressed cluster', async () => {
  pressPin({ cluster: true, cluster_id: 7 })
  await waitFor(() => expect(nativeModules.MLRNCameraModule.setStop).toHaveBeenCalled())
  expect(nativeModules.MLRNCameraModule.setStop.mock.lastCall[1]).toMatchObject({ center: PLACE, zoom: 13 })
})
