// A camera that sees the code pressed on the demo page. The app still decodes it from the video's frames.
{
  const { mediaDevices, permissions } = navigator
  const openOwnCamera = mediaDevices.getUserMedia.bind(mediaDevices)
  const askBrowser = permissions.query.bind(permissions)
  const usesOwnCamera = () => localStorage.getItem('demo.ownCamera') === 'true'

  const filmHeldCode = () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 })
    const context = canvas.getContext('2d')
    const stream = canvas.captureStream()
    const code = new Image()
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer)
      const held = localStorage.getItem('demo.heldCode')
      if (held && code.src !== held) code.src = held
      context.fillStyle = '#59625a'
      context.fillRect(0, 0, canvas.width, canvas.height)
      if (held && code.complete)
        context.drawImage(code, (canvas.width - code.width) / 2, (canvas.height - code.height) / 2)
    }, 100)
    return stream
  }

  mediaDevices.getUserMedia = async wanted => (usesOwnCamera() ? openOwnCamera(wanted) : filmHeldCode())
  permissions.query = async asked =>
    asked.name === 'camera' && !usesOwnCamera() ? { state: 'granted' } : askBrowser(asked)
}
