import { delay } from 'es-toolkit'
import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader'
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url'
import { putInCache } from '../disk'

// By default the decoder is fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } })

export const CameraType = { Front: 'front', Back: 'back' }

const FRAME_INTERVAL_MS = 100
const formatNames: Record<string, string> = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  DataMatrix: 'data-matrix',
  QRCode: 'qr',
}

interface CameraProps {
  ref?: Ref<{ capture(): Promise<{ uri: string; name: string; width: number; height: number }> }>
  resizeMode?: 'cover' | 'contain'
  torchMode?: 'on' | 'off'
  scanBarcode?: boolean
  allowedBarcodeTypes?: string[]
  scanThrottleDelay?: number
  onReadCode?(event: { nativeEvent: { codeStringValue: string; codeFormat: string } }): void
  onZoom?(event: { nativeEvent: { zoom: number } }): void
  onError?(event: { nativeEvent: { errorMessage: string } }): void
}

function drawFrame(video: HTMLVideoElement) {
  const context = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d', {
    willReadFrequently: true,
  })!
  context.drawImage(video, 0, 0)
  return context
}

/** As on Android, a GS1 code begins with a group separator. */
const asNativeEvent = ({ text, format, contentType }: ReadResult) => ({
  codeStringValue: contentType === 'GS1' ? `\u001d${text}` : text,
  codeFormat: formatNames[format] ?? 'unknown',
})

/** The computer's camera. Like the native view, it reports its zoom on starting, and one code of a frame, a DataMatrix first. */
export function Camera({ ref, resizeMode, torchMode, scanThrottleDelay = 2000, ...props }: CameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null)

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!videoRef.current?.videoWidth) throw new Error('The camera is not ready')
      const { canvas } = drawFrame(videoRef.current)
      const { uri } = await putInCache(await canvas.convertToBlob({ type: 'image/jpeg' }))
      return { uri, name: 'capture.jpg', width: canvas.width, height: canvas.height }
    },
  }))

  const scanFrame = useEffectEvent(async (video: HTMLVideoElement) => {
    if (!props.scanBarcode || !video.videoWidth) return delay(FRAME_INTERVAL_MS)
    const frame = drawFrame(video).getImageData(0, 0, video.videoWidth, video.videoHeight)
    const codes = (await readBarcodes(frame, { textMode: 'Plain' })).map(asNativeEvent)
    const allowed = codes.filter(code => props.allowedBarcodeTypes?.includes(code.codeFormat) ?? true)
    const nativeEvent = allowed.find(code => code.codeFormat === 'data-matrix') ?? allowed[0]
    if (nativeEvent && video.isConnected) props.onReadCode?.({ nativeEvent })
    return delay(Math.max(nativeEvent ? scanThrottleDelay : 0, FRAME_INTERVAL_MS))
  })
  const reportZoom = useEffectEvent(() => props.onZoom?.({ nativeEvent: { zoom: 1 } }))
  const reportFailure = useEffectEvent((error: unknown) =>
    props.onError?.({ nativeEvent: { errorMessage: String(error) } }),
  )

  useEffect(() => {
    let mounted = true
    async function run(video: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } })
      try {
        if (!mounted) return
        reportZoom()
        video.srcObject = stream
        await video.play()
        while (mounted) await scanFrame(video)
      } finally {
        stream.getTracks().forEach(track => track.stop())
      }
    }
    run(videoRef.current!).catch(error => mounted && reportFailure(error))
    return () => {
      mounted = false
    }
  }, [])

  const filter = torchMode === 'on' ? 'brightness(1.3)' : undefined
  const style = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    objectFit: resizeMode,
    filter,
  } as const
  return <video ref={videoRef} style={style} muted playsInline aria-hidden />
}
