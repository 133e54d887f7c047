#!/usr/bin/env node
const USAGE = `Usage:
  visual-scenes                                     Serve the app and the sync API
  visual-scenes account add|password|remove EMAIL   Manage accounts

Settings come from PORT, HOST and DATA_DIR.`

const [command] = process.argv.splice(2, 1)
const run = (program) => require(`../dist-server/${program}.js`)

if (command === undefined) run("main")
else if (command === "account") run("account")
else if (["--help", "-h"].includes(command)) console.log(USAGE)
else {
  console.error(USAGE)
  process.exitCode = 1
}
