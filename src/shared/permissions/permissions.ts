import { Platform } from 'react-native'
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions'

export type PermissionKind = 'camera' | 'location'

/** `denied` can still be asked for; `blocked` changes only in the system's settings. Android reports it only when asked. */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'unavailable'

const { ANDROID, IOS } = PERMISSIONS
const permissionsFor: Record<PermissionKind, Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : // Android wants both location permissions in one request, and the person may give the approximate one alone.
      { camera: [ANDROID.CAMERA], location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION] }

function bestOf(statuses: Record<string, PermissionStatus>): PermissionState {
  const states = Object.values(statuses)
  return (['granted', 'denied', 'blocked'] as const).find(state => states.includes(state)) ?? 'unavailable'
}

export const checkPermission = async (kind: PermissionKind) => bestOf(await checkMultiple(permissionsFor[kind]))

/** Shows the system's question only while the permission is undecided. */
export const requestPermission = async (kind: PermissionKind) => bestOf(await requestMultiple(permissionsFor[kind]))

export const showSystemSettings = () => openSettings('application')
