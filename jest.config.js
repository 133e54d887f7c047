const alias = { "^@/(.*)$": "<rootDir>/$1" }

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/native/**/*.test.ts?(x)"],
  moduleNameMapper: alias,
})

module.exports = {
  testTimeout: 60_000,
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
