import { createElement, useLayoutEffect } from 'react'
import { Platform } from 'react-native'
import type { CameraProps } from 'react-native-camera-kit/src/CameraProps'

const FRAME_MS = 50

export interface PrintedCode {
  text: string
  format: string
  isLightOnDark?: boolean
}

let view: Required<CameraProps>

/** The native view of camera-kit as patched. test/phone/linking.test.ts holds the library's source to this. */
export function NativeCamera(props: typeof view) {
  useLayoutEffect(() => void (view = props))
  return createElement('CKCamera', props)
}

export const camera = {
  starts: () => view.onZoom?.({ nativeEvent: { zoom: 1 } }),
  fails: () => view.onError?.({ nativeEvent: { errorMessage: 'The capture session failed' } }),

  /** Needs fake timers. */
  films(codes: PrintedCode[], duration: number) {
    let reportedAt = -Infinity
    for (let frame = 0; frame * FRAME_MS < duration; frame++) {
      const isInverted = frame % 2 === 1
      const read = codes
        .filter(({ isLightOnDark = false }) => Platform.OS === 'ios' || isLightOnDark === isInverted)
        .filter(({ format }) => view.allowedBarcodeTypes.includes(format))
      const code = read.find(({ format }) => format === 'data-matrix') ?? read[0]
      // One pause serves every code.
      if (code && Date.now() - reportedAt >= view.scanThrottleDelay) {
        reportedAt = Date.now()
        view.onReadCode({ nativeEvent: { codeStringValue: code.text, codeFormat: code.format } })
      }
      jest.advanceTimersByTime(FRAME_MS)
    }
  },
}
