import { type GeoPoint, MINUTE_MS } from '@sklyanka/core'
import Geolocation from 'react-native-geolocation-service'

/**
 * Needs the location permission. `mayInterrupt` lets Android offer to switch location on. The library would wait for
 * ever, and accept a position of any age, unless told otherwise.
 */
export const readPosition = ({ mayInterrupt }: { mayInterrupt: boolean }) =>
  new Promise<GeoPoint>((resolve, reject) =>
    Geolocation.getCurrentPosition(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), reject, {
      accuracy: { android: 'balanced', ios: 'hundredMeters' },
      timeout: 15_000,
      maximumAge: MINUTE_MS,
      showLocationDialog: mayInterrupt,
    }),
  )
