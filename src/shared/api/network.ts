import NetInfo from '@react-native-community/netinfo'
import { MINUTE_MS } from '@sklyanka/core'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { isAxiosError, isCancel } from 'axios'
import { useSyncExternalStore } from 'react'
import { AppState, Platform } from 'react-native'
import { SERVER_URL } from '../config'
import { api } from './client'

export const isOnline = () => onlineManager.isOnline()
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline)

export const onReconnect = (listener: () => unknown) =>
  onlineManager.subscribe(online => {
    if (online) listener()
  })

async function judgeProbe({ status }: Response) {
  // Set here, since NetInfo sends no event for a probe that agrees with the last one, even after Android reported
  // otherwise.
  onlineManager.setOnline(status === 200)
  return status === 200
}

/** The app's own requests show that the server can be reached. It is probed only once there has been reason to doubt it. */
export function watchNetwork() {
  let isInDoubt = false
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isInDoubt && isAxiosError(error) && !error.response && !isCancel(error)) {
      isInDoubt = true
      void NetInfo.refresh()
    }
    throw error
  })
  // By default both iOS and Android judge by a Google host, which says nothing about reaching ours.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: judgeProbe,
    reachabilityShouldRun: () => isInDoubt,
    reachabilityLongTimeout: 5 * MINUTE_MS,
    useNativeReachability: false,
  })
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    isInDoubt ||= isConnected === false
    const online = isConnected === false ? false : isInternetReachable
    // NetInfo says false while it may not probe, and null while a probe is under way.
    if (isInDoubt && online !== null) onlineManager.setOnline(online)
  })
  AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active')
    // iOS reports no change that happened in the background.
    if (state === 'active' && Platform.OS === 'ios') void NetInfo.refresh()
  })
}
