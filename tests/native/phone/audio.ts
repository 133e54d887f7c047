import {
  askPermission,
  cacheUri,
  permission,
  phone,
  SharedObject,
  writeFile,
} from "./state"

const onIos = process.env.EXPO_OS === "ios"

/** True while a recorder holds it, or while iOS is left in its recording mode. */
export const microphoneIsOpen = () =>
  [...phone.recorders].some((recorder) => recorder.prepared) ||
  phone.audioMode.allowsRecording

function failIfAsked(step) {
  if (phone.voice.failsAt === step) throw new Error(`Failed to ${step}`)
}

/** The native half of expo-audio, after its Swift and Kotlin. Its JavaScript runs for real. */
export function audioModule() {
  class AudioPlayer extends SharedObject {
    volume = 1
    playing = false
    currentTime = 0
    constructor(source) {
      super()
      this.load(source)
      // The library resumes a player that the system paused, when the app is next in front.
      phone.events.on("app change", (state) => {
        if (state === "active" && this.wasPlaying && !this.released) this.play()
        this.wasPlaying = false
      })
      phone.events.on("output lost", () => {
        this.wasPlaying = this.playing
        this.halt()
      })
    }
    load(source) {
      this.halt()
      this.file = phone.files.get(source?.uri)
      this.currentTime = 0
      this.isLoaded = false
      if (!source) return
      setTimeout(() => {
        this.isLoaded = !!this.file
        this.report(this.file ? {} : { error: "Cannot open the file" })
      })
    }
    get duration() {
      return this.file?.seconds ?? 0
    }
    report(status) {
      const { playing, isLoaded, currentTime, duration } = this
      this.emit("playbackStatusUpdate", {
        ...{ playing, isLoaded, currentTime, duration },
        ...{ didJustFinish: false, error: null, ...status },
      })
    }
    halt() {
      clearTimeout(this.ending)
      this.playing = false
    }
    sound() {
      this.halt()
      const { file, currentTime: from, volume } = this
      // A player that reached its end stays there until it is sent back.
      if (!file || from >= this.duration) return
      this.playing = true
      const muted =
        onIos && phone.muteSwitch && !phone.audioMode.playsInSilentMode
      if (!muted && volume > 0)
        phone.heard.push({ says: file.says, from, volume })
      this.ending = setTimeout(
        () => {
          this.playing = false
          this.currentTime = this.duration
          this.report({ didJustFinish: true })
        },
        (this.duration - from) * 1000,
      )
    }
    replace(source) {
      this.assertAlive()
      this.load(source)
    }
    play() {
      this.assertAlive()
      if (!this.playing) this.sound()
      setTimeout(() => this.report())
    }
    pause() {
      this.assertAlive()
      this.halt()
    }
    async seekTo(seconds) {
      this.assertAlive()
      this.currentTime = seconds
      if (this.playing) this.sound()
    }
    remove() {}
    release() {
      this.halt()
      super.release()
    }
  }

  class AudioRecorder extends SharedObject {
    prepared = false
    isRecording = false
    constructor(options) {
      super()
      this.options = options
      phone.recorders.add(this)
    }
    get uri() {
      this.assertAlive()
      return this.address ?? null
    }
    async prepareToRecordAsync(options) {
      this.assertAlive()
      failIfAsked("prepare")
      if (this.prepared && !onIos) throw new Error("Already prepared")
      this.options = options ?? this.options
      const uri = cacheUri(this.options.extension.slice(1))
      this.address = writeFile(uri, { size: 28 })
      this.prepared = true
    }
    record() {
      this.assertAlive()
      failIfAsked("record")
      if (!permission("microphone").granted) throw new Error("No permission")
      if (onIos && !phone.audioMode.allowsRecording)
        throw new Error("Recording not allowed on iOS")
      this.isRecording = this.prepared
      this.startedAt = Date.now()
    }
    getStatus() {
      this.assertAlive()
      const { isRecording, prepared, startedAt, options } = this
      return {
        canRecord: prepared,
        isRecording,
        // Both platforms forget the length as soon as they stop.
        durationMillis: isRecording ? Date.now() - startedAt : 0,
        metering: options.isMeteringEnabled ? -20 : undefined,
        url: this.uri,
      }
    }
    async stop() {
      this.assertAlive()
      failIfAsked("stop")
      if (!this.isRecording) return
      const seconds = this.getStatus().durationMillis / 1000
      phone.files.set(this.uri, { ...phone.voice, seconds })
      this.isRecording = this.prepared = false
      const status = { isFinished: true, hasError: false, url: this.uri }
      setTimeout(() => this.emit("recordingStatusUpdate", status))
    }
    release() {
      this.isRecording = this.prepared = false
      super.release()
    }
  }

  return {
    AudioPlayer,
    AudioRecorder,
    getRecordingPermissionsAsync: async () => permission("microphone"),
    requestRecordingPermissionsAsync: () => askPermission("microphone"),
    /** A field that is left out goes back to false. */
    async setAudioModeAsync({ playsInSilentMode, allowsRecording }) {
      if (allowsRecording && !playsInSilentMode)
        throw new Error("Impossible audio mode")
      phone.audioMode = {
        playsInSilentMode: !!playsInSilentMode,
        allowsRecording: !!allowsRecording,
      }
    },
  }
}
