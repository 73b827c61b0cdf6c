import type { Ref } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, type CameraApi, CameraType } from 'react-native-camera-kit'

/** `capture()` writes a full-size JPEG to the cache and gives its `uri`. */
export type PhotoCameraHandle = CameraApi

interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>
  torch: boolean
  onFailure(): void
}

/** Fills its parent, showing the whole frame that a photo will have. Mount it only with the camera's permission. */
export function PhotoCamera({ ref, torch, onFailure }: PhotoCameraProps) {
  return (
    <Camera
      ref={ref}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode='contain'
      flashMode='off'
      torchMode={torch ? 'on' : 'off'}
      onError={onFailure}
    />
  )
}
