import { useEffect, useState } from "react"

/** The latest answer of `load`, with the key that it was for. A slow, outdated answer is dropped. */
export function useLoaded<Key, Value>(
  key: Key | undefined,
  load: (key: Key) => Promise<Value>,
) {
  const [loaded, setLoaded] = useState<{ key: Key; value: Value }>()
  useEffect(() => {
    if (key === undefined) return
    let wanted = true
    void load(key).then((value) => wanted && setLoaded({ key, value }))
    return () => void (wanted = false)
  }, [key, load])
  return loaded
}
