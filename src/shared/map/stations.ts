import { metroStationSchema } from '@sklyanka/core'
import { Platform } from 'react-native'
import * as disk from 'react-native-fs'

const FILE = 'map/stations.json'

/** The metro stations of the bundled map. It fails in a debug build that was made without one. */
export async function readMetroStations() {
  const text = await (Platform.OS === 'ios'
    ? disk.readFile(`${disk.MainBundlePath}/${FILE}`)
    : disk.readFileAssets(FILE))
  return metroStationSchema.array().parse(JSON.parse(text))
}
