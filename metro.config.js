const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(process.cwd())
// The packed symbols.
config.resolver.assetExts.push("txt")
// A browser compiles each module as it runs, so there they run when first used. Phones get bytecode.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === "web",
  },
})

module.exports = config
