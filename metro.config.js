const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(process.cwd())
// The packed symbols.
config.resolver.assetExts.push("txt")

module.exports = config
