import { storageNeedsInstall } from "@/device/offline"
import { useEffect, useState } from "react"
import Note from "../Note"

/** Mount it once there is work to lose: some browsers put the request to the user. */
export default function InstallAdvice() {
  const [needed, setNeeded] = useState(false)
  useEffect(() => {
    void storageNeedsInstall().then(setNeeded)
  }, [])
  if (!needed) return null
  return (
    <Note
      message="Install this app to keep your scene safe"
      advice="This browser may clear it to free space. Choose Install or Add to Home Screen in the browser's menu. On an iPad or iPhone the installed app starts empty, so sync your scene first or build it there."
    />
  )
}
