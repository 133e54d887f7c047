import { useEffect, useState, type ComponentType } from "react"

/**
 * Keeps a component's code out of start-up. Unlike React.lazy it shows the
 * component as soon as it arrives; Suspense holds it back for 300 ms.
 */
export default function loadLater<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loaded: { default: ComponentType<Props> } | undefined
  const preload = async () => (loaded ??= await load())

  function Later(props: Props) {
    const [module, setModule] = useState(loaded)
    useEffect(() => {
      preload().then(setModule, (error) =>
        // Thrown during render, it reaches the screen's error boundary.
        setModule(() => {
          throw error
        }),
      )
    }, [])
    return module ? <module.default {...props} /> : null
  }

  return Object.assign(Later, { preload })
}
