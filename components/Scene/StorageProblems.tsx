import { useRecordProblems } from "@/stores/records"
import Note from "../Note"

export default function StorageProblems() {
  const problems = Object.values(useRecordProblems())
  if (problems.includes("newer"))
    return (
      <Note
        problem
        message="Some saved work comes from a newer version of this app"
        advice="It is kept safe, with its recordings. Update the app to open it."
      />
    )
  if (problems.includes("unreadable"))
    return (
      <Note
        problem
        message="Some saved work could not be read"
        advice="It is kept aside, with its recordings, and will not be overwritten."
      />
    )
  return null
}
