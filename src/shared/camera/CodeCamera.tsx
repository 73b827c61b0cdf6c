import { StyleSheet } from 'react-native'
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit'

const STRIPED: CodeFormat[] = ['ean-13', 'ean-8', 'upc-a']
const FORMATS: CodeFormat[] = [...STRIPED, 'data-matrix', 'qr']
// The library reports one code of a frame and then, by default, nothing for two seconds.
const PAUSE_BETWEEN_CODES_MS = 200

export interface SeenCode {
  text: string
  /** A striped barcode holds the product's number and nothing else. */
  striped: boolean
}

interface CodeCameraProps {
  torch: boolean
  /** Called again and again while a code stays in view. */
  onCode(code: SeenCode): void
  onFailure(): void
}

/** Fills its parent. Mount it only with the camera's permission, and only while its screen is in front. */
export function CodeCamera({ torch, onCode, onFailure }: CodeCameraProps) {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode='cover'
      torchMode={torch ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={FORMATS}
      scanThrottleDelay={PAUSE_BETWEEN_CODES_MS}
      onReadCode={({ nativeEvent: { codeStringValue, codeFormat } }) =>
        // Android gives null for a code that is not text.
        onCode({ text: codeStringValue ?? '', striped: STRIPED.includes(codeFormat) })
      }
      onError={onFailure}
    />
  )
}
