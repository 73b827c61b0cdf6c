it.each([
  ['ios', 'readFile', '/Sklyanka.app/map/stations.json'],
  ['android', 'readFileAssets', 'map/stations.json'],
])('reads the metro stations from the bundle on %s', async (os, reader, path) => {
  const stations = [{ name: 'Сокол', lat: 55.8, lon: 37.5 }]
  const read = async (asked: string) => (asked === path ? JSON.stringify(stations) : '')
  jest.resetModules()
  jest.doMock('react-native', () => ({ Platform: { OS: os } }))
  jest.doMock('react-native-fs', () => ({ MainBundlePath: '/Sklyanka.app', [reader]: read }))
  expect(await require('./stations').readMetroStations()).toEqual(stations)
})
