import { asRefusal } from "@/core/refusal"
import { Component, type ReactNode } from "react"
import Button from "./Button"
import Note from "./Note"
import Screen from "./Screen"

interface Props {
  onLeave: () => void
  children: ReactNode
}

/** Turns an error in one screen into a way back. */
export default class FaultBoundary extends Component<Props> {
  state: { cause?: string } = {}

  static getDerivedStateFromError(error: unknown) {
    const { message, advice } = asRefusal(error)
    return { cause: advice ?? message }
  }

  render() {
    if (this.state.cause === undefined) return this.props.children
    const retry = () => this.setState({ cause: undefined })
    return (
      <Screen title="Something went wrong">
        <Note
          problem
          message="This screen could not be shown. Your saved scene and recordings are safe."
          advice={this.state.cause}
        />
        <Button label="Try again" look="primary" onPress={retry} />
        <Button
          label="Go to Scenes"
          onPress={() => {
            this.props.onLeave()
            retry()
          }}
        />
      </Screen>
    )
  }
}
