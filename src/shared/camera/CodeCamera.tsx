import { type Ref, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit'
import type { PhotoCameraHandle } from './PhotoCamera'
import { useCameraStart } from './useCameraStart'

const STRIPED: CodeFormat[] = ['ean-13', 'ean-8', 'upc-a']
const FORMATS: CodeFormat[] = [...STRIPED, 'data-matrix', 'qr']
/** Kept for each format apart. The library's own pause would let a barcode in view hide a DataMatrix beside it. */
const PAUSE_BETWEEN_CODES_MS = 200

export interface SeenCode {
  text: string
  /** A striped barcode holds the product's number and nothing else. */
  striped: boolean
}

interface CodeCameraProps {
  ref?: Ref<PhotoCameraHandle>
  torch: boolean
  /** Called again and again while a code stays in view. */
  onCode(code: SeenCode): void
  /** The camera failed, or never started. */
  onFailure(): void
}

/** Fills its parent. Mount it only with the camera's permission, and only while its screen is in front. */
export function CodeCamera({ ref, torch, onCode, onFailure }: CodeCameraProps) {
  const markStarted = useCameraStart(onFailure)
  const reportedAt = useRef<Partial<Record<CodeFormat, number>>>({})

  function handleCode(format: CodeFormat, text: string) {
    markStarted()
    const now = Date.now()
    if (Math.abs(now - (reportedAt.current[format] ?? 0)) < PAUSE_BETWEEN_CODES_MS) return
    reportedAt.current[format] = now
    onCode({ text, striped: STRIPED.includes(format) })
  }

  return (
    <Camera
      ref={ref}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode='cover'
      flashMode='off'
      shutterPhotoSound={false}
      torchMode={torch ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={FORMATS}
      scanThrottleDelay={0}
      // Android gives null for a code that is not text.
      onReadCode={({ nativeEvent }) => handleCode(nativeEvent.codeFormat, nativeEvent.codeStringValue ?? '')}
      onZoom={markStarted}
      onError={onFailure}
    />
  )
}
