import { randomUUID } from "node:crypto"
import { readdirSync } from "node:fs"
import { audioModule } from "./audio"
import { axios } from "./network"
import { camera, imageManipulator, imagePicker, video } from "./pictures"
import { phone, subscribe } from "./state"
import { asset, fileSystem, mmkv, secureStore } from "./storage"

const addListener = (name, listener) => subscribe(phone.events, name, listener)
const asDefault = (create) => () => ({ __esModule: true, default: create() })

const keyEvents = () => ({
  addListener,
  startListening: () => void (phone.keysHaveFocus = true),
  stopListening: () => void (phone.keysHaveFocus = false),
})

const appState = () => ({
  addEventListener: (name, listener) => addListener(`app ${name}`, listener),
  get currentState() {
    return phone.appState
  },
})

/** The library's own mock, plus which sheets the system still shows. */
function trueSheet() {
  const mock = jest.requireActual("@lodev09/react-native-true-sheet/mock")
  class TrueSheet extends mock.TrueSheet {
    dismiss = async () => {
      if (this.unmounted) throw new Error("Could not get native view tag")
      phone.sheets.delete(this)
    }
    componentDidMount() {
      phone.sheets.add(this)
    }
    componentWillUnmount() {
      this.unmounted = true
      if (process.env.EXPO_OS === "android") phone.sheets.delete(this)
    }
  }
  return { TrueSheet }
}

/** Only modules with native code or the network behind them are replaced. */
const STAND_INS = {
  "@lodev09/react-native-true-sheet": trueSheet,
  axios: asDefault(axios),
  "expo-asset": asset,
  "expo-audio/build/AudioModule": asDefault(audioModule),
  "expo-camera": camera,
  "expo-crypto": () => ({ randomUUID }),
  "expo-file-system": fileSystem,
  "expo-image": () => ({ Image: "ExpoImage" }),
  "expo-image-manipulator": imageManipulator,
  "expo-image-picker": imagePicker,
  "expo-keep-awake": () => ({
    activateKeepAwakeAsync: async (tag) => void phone.awakeFor.add(tag),
    deactivateKeepAwake: async (tag) => void phone.awakeFor.delete(tag),
  }),
  "expo-key-event/build/ExpoKeyEventModule": asDefault(keyEvents),
  "expo-network": () => ({
    getNetworkStateAsync: async () => ({ isConnected: phone.online }),
    addNetworkStateListener: (listener) => addListener("network", listener),
  }),
  "expo-secure-store": secureStore,
  "expo-video": video,
  "react-native-mmkv": mmkv,
  "react-native/Libraries/AppState/AppState": asDefault(appState),
}

export function installNativeModules() {
  jest.requireActual("@shopify/flash-list/jestSetup")
  jest.requireActual("react-native-gesture-handler/jestSetup")
  for (const [name, create] of Object.entries(STAND_INS))
    jest.doMock(name, create)
  // Jest gives every asset the same number, which would hide a wrong file.
  for (const folder of ["library", "sounds", "symbols/generated"].map(
    (name) => `assets/${name}`,
  ))
    for (const name of readdirSync(folder, { recursive: true }))
      if (/\.(jpg|m4a|mp4|wav|txt)$/.test(name))
        jest.doMock(`@/${folder}/${name}`, () => `${folder}/${name}`)
}
