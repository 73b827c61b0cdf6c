import { type Ref, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Camera, type CameraApi, CameraType } from 'react-native-camera-kit'
import { useCameraStart } from './useCameraStart'

/** Android ignores `resizeMode` and crops the picture to fill the view, so the view takes the shot's own shape. */
const SHOT_WIDTH_TO_HEIGHT = 3 / 4

/** `capture()` writes a full-size JPEG to the cache and gives its `uri`. */
export type PhotoCameraHandle = CameraApi

interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>
  torch: boolean
  /** The camera failed, or never started. */
  onFailure(): void
}

/** Shows, within its parent, the whole frame that a photo will have. Mount it only with the camera's permission. */
export function PhotoCamera({ ref, torch, onFailure }: PhotoCameraProps) {
  const markStarted = useCameraStart(onFailure)
  const [space, setSpace] = useState({ width: 0, height: 0 })
  const width = Math.min(space.width, space.height * SHOT_WIDTH_TO_HEIGHT)
  return (
    <View style={[StyleSheet.absoluteFill, styles.space]} onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
      {width > 0 && (
        <View style={{ width, height: width / SHOT_WIDTH_TO_HEIGHT }}>
          <Camera
            ref={ref}
            style={StyleSheet.absoluteFill}
            cameraType={CameraType.Back}
            resizeMode='contain'
            flashMode='off'
            torchMode={torch ? 'on' : 'off'}
            onZoom={markStarted}
            onError={onFailure}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ space: { alignItems: 'center', justifyContent: 'center' } })
