import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { CodeCamera, PhotoCamera } from '@/shared/camera'
import { camera } from '../../fakes/camera'
import { PLATFORMS, runsOn } from './phone'

// The library picks between these two with a dynamic import, which Jest cannot run.
jest.mock('react-native-camera-kit', () => ({
  ...require('react-native-camera-kit/src/types'),
  get Camera() {
    return require(`react-native-camera-kit/src/Camera.${require('react-native').Platform.OS}`).default
  },
}))
jest.mock('react-native-camera-kit/src/specs/NativeCameraKitModule', () => ({}))
jest.mock('react-native-camera-kit/src/specs/CameraNativeComponent', () => require('../../fakes/camera').NativeCamera)

const EAN = { text: '4600000000012', format: 'ean-13' }
const MARK = { text: '\u001d010460000000001221ABCDEFGHIJKLM', format: 'data-matrix' }

describe.each(PLATFORMS)('on %s', os => {
  runsOn(os)
  const [onCode, onFailure] = [jest.fn(), jest.fn()]
  const scanner = <CodeCamera torch={false} onCode={onCode} onFailure={onFailure} />
  const photoCamera = <PhotoCamera ref={null} torch={false} onFailure={onFailure} />
  const waits = (seconds: number) => act(() => jest.advanceTimersByTime(seconds * 1000))
  beforeEach(() => {
    jest.useFakeTimers()
    for (const listener of [onCode, onFailure]) listener.mockClear()
    AppState.currentState = 'active'
  })

  it.each([false, true])('a barcode in view does not hide the DataMatrix (light on dark: %s)', isLightOnDark => {
    render(scanner)
    camera.films([EAN, { ...MARK, isLightOnDark }], 400)
    expect(onCode).toHaveBeenCalledWith({ text: MARK.text, striped: false })
  })

  it('a code that stays in view is reported five times a second', () => {
    render(scanner)
    camera.films([EAN], 1000)
    expect(onCode.mock.calls).toEqual(Array(5).fill([{ text: EAN.text, striped: true }]))
  })

  it('a camera that reads a code has started', () => {
    render(scanner)
    camera.films([EAN], 100)
    waits(60)
    expect(onFailure).not.toHaveBeenCalled()
  })

  describe.each([
    ['the scanner', scanner],
    ['the photo camera', photoCamera],
  ])('%s', (_, element) => {
    beforeEach(() => {
      render(element)
      fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 600 } } })
    })

    it('fails, once, if the camera never starts', () => {
      waits(7)
      expect(onFailure).not.toHaveBeenCalled()
      waits(60)
      expect(onFailure).toHaveBeenCalledTimes(1)
    })

    it('does not count the time that the app spends out of sight', () => {
      AppState.currentState = 'background'
      waits(60)
      AppState.currentState = 'active'
      waits(2)
      camera.starts()
      waits(60)
      expect(onFailure).not.toHaveBeenCalled()
    })

    it('fails if the camera does so after starting', () => {
      camera.starts()
      camera.fails()
      expect(onFailure).toHaveBeenCalledTimes(1)
    })
  })

  it.each([
    [
      { width: 360, height: 600 },
      { width: 360, height: 480 },
    ],
    [
      { width: 320, height: 280 },
      { width: 210, height: 280 },
    ],
  ])(
    'the photo camera has the shape of its shot in a space of %o, since Android crops to fill its view',
    (layout, size) => {
      render(photoCamera)
      fireEvent(screen.root, 'layout', { nativeEvent: { layout } })
      expect(screen.toJSON().children).toMatchObject([{ props: { style: size }, children: [{ type: 'CKCamera' }] }])
    },
  )
})
