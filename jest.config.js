const alias = { "^@/(.*)$": "<rootDir>/$1" }
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/native/**/*.test.ts?(x)"],
  moduleNameMapper: {
    ...alias,
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify))",
  ],
})
module.exports = {
  testTimeout: 60000,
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
