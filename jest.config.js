const { availableParallelism } = require("node:os")

const SOURCE = "\\.[jt]sx?$"
const alias = { "^@/(.*)$": "<rootDir>/$1" }

/** The preset's own transform, with `import()` turned into something Jest can load. */
function transformFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [babelJest, options] = preset.transform[SOURCE]
  const plugins = ["@babel/plugin-transform-dynamic-import"]
  return { [SOURCE]: [babelJest, { ...options, plugins }] }
}

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/native/**/*.test.ts?(x)"],
  transform: transformFor(platform),
  moduleNameMapper: {
    ...alias,
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@shopify|@lodev09))",
  ],
})

module.exports = {
  testTimeout: 120000,
  // The default leaves a core free, which on two cores is half the machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/tests/native/"],
      setupFiles: ["<rootDir>/tests/seed.ts"],
      moduleNameMapper: alias,
    },
    phone("ios"),
    phone("android"),
  ],
}
