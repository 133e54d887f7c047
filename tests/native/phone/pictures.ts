import {
  askPermission,
  cacheUri,
  permission,
  phone,
  SharedObject,
  writeFile,
} from "./state"

/** Decoders turn a picture upright; `sideways` is the camera's orientation tag. */
function decode(uri) {
  const { width, height, sideways } = phone.files.get(uri) ?? {}
  if (!width) throw new Error("Could not load the image")
  return sideways ? { width: height, height: width } : { width, height }
}

class ImageRef extends SharedObject {
  constructor({ width, height }) {
    super()
    Object.assign(this, { width, height })
  }
  async saveAsync({ format = "jpeg" } = {}) {
    this.assertAlive()
    const { width, height } = this
    const uri = cacheUri(format === "jpeg" ? "jpg" : format)
    return { uri: writeFile(uri, { size: 9000, width, height }), width, height }
  }
}

class ManipulatorContext extends SharedObject {
  steps = []
  constructor(source) {
    super()
    this.source = source
  }
  rotate(degrees) {
    if (degrees % 180 !== 0)
      this.steps.push(({ width, height }) => ({ width: height, height: width }))
    return this
  }
  resize({ width, height }) {
    this.steps.push((size) => ({
      width: width ?? Math.round((height * size.width) / size.height),
      height: height ?? Math.round((width * size.height) / size.width),
    }))
    return this
  }
  async renderAsync() {
    this.assertAlive()
    const { source, steps } = this
    source.assertAlive?.()
    const start = typeof source === "string" ? decode(source) : source
    return new ImageRef(steps.reduce((size, step) => step(size), start))
  }
}

export const imageManipulator = () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png", WEBP: "webp" },
  ImageManipulator: { manipulate: (source) => new ManipulatorContext(source) },
})

export const imagePicker = () => ({
  async launchImageLibraryAsync() {
    if (!phone.gallery) return { canceled: true, assets: null }
    const { extension, size, width = 0, height = 0, seconds } = phone.gallery
    const uri = writeFile(cacheUri(extension), phone.gallery)
    const duration = seconds ? seconds * 1000 : null
    const picked = { uri, fileSize: size, width, height, duration }
    return { canceled: false, assets: [picked] }
  },
})

export function camera() {
  const { Component, createElement } = jest.requireActual("react")
  class CameraView extends Component {
    componentDidMount() {
      if (permission("camera").granted)
        setTimeout(() => this.props.onCameraReady?.())
    }
    async takePictureAsync() {
      const shot = { width: 4000, height: 3000 }
      return {
        ...shot,
        uri: writeFile(cacheUri("jpg"), { ...shot, size: 3e6 }),
      }
    }
    async recordAsync() {
      const startedAt = Date.now()
      await new Promise((resolve) => (this.stopRecording = resolve))
      const seconds = (Date.now() - startedAt) / 1000
      return { uri: writeFile(cacheUri("mp4"), { size: 2e6, seconds }) }
    }
    render() {
      return createElement("CameraView", this.props)
    }
  }
  return {
    CameraView,
    Camera: {
      getCameraPermissionsAsync: async () => permission("camera"),
      requestCameraPermissionsAsync: () => askPermission("camera"),
      requestMicrophonePermissionsAsync: () => askPermission("microphone"),
    },
  }
}

class VideoPlayer extends SharedObject {
  duration = 0
  playing = false
  status = "idle"
  constructor(source) {
    super()
    phone.videoPlayers.add(this)
    phone.events.on("output lost", () => {
      clearTimeout(this.ending)
      this.emit("playingChange", { isPlaying: (this.playing = false) })
    })
    this.status = "loading"
    setTimeout(() => {
      this.duration = phone.files.get(source.uri ?? source)?.seconds ?? 0
      this.status = this.duration ? "readyToPlay" : "error"
      this.emit("statusChange", { status: this.status })
      if (this.playing) this.play()
    })
  }
  play() {
    this.assertAlive()
    this.playing = true
    if (this.duration)
      this.ending = setTimeout(
        () => this.emit("playToEnd"),
        this.duration * 1000,
      )
  }
  pause() {
    this.assertAlive()
    this.playing = false
  }
  release() {
    phone.videoPlayers.delete(this)
    super.release()
  }
}

export function video() {
  const { useEffect, useState } = jest.requireActual("react")
  return {
    VideoView: "VideoView",
    createVideoPlayer: (source) => new VideoPlayer(source),
    useVideoPlayer(source, setUp) {
      const [player] = useState(() => {
        const created = new VideoPlayer(source)
        setUp?.(created)
        return created
      })
      useEffect(() => () => player.release(), [player])
      return player
    },
  }
}
