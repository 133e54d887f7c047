// npm runs this for `npm pack` and for an install from a git URL, which both
// need a build, and also for an install in the checkout, which does not.
import { execSync } from "node:child_process"
import { realpathSync } from "node:fs"

const command = process.env.npm_command
const project = process.env.npm_config_local_prefix
const packing = command === "pack" || command === "publish"
const inCheckout = !project || realpathSync(project) === realpathSync(".")

if (packing || !inCheckout)
  // Standard output is kept for the name of the tarball.
  execSync("npm run build:package", { stdio: ["ignore", 2, 2] })
