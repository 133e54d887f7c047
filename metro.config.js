const { getDefaultConfig } = require("expo/metro-config")

module.exports = getDefaultConfig(process.cwd())
