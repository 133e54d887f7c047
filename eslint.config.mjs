import expo from "eslint-config-expo/flat.js"
import prettier from "eslint-config-prettier/flat"
import { defineConfig, globalIgnores } from "eslint/config"

/** What each folder may import from. Anything else in this list is refused. */
const MAY_IMPORT = {
  app: ["components", "stores", "sync", "device", "utils", "core"],
  components: ["stores", "sync", "device", "utils", "core"],
  stores: ["sync", "device", "utils", "core"],
  sync: ["device", "core"],
  device: ["core"],
  utils: ["core"],
  server: ["core"],
  core: [],
  tests: null,
  e2e: null,
}

const zones = Object.entries(MAY_IMPORT)
  .filter(([, allowed]) => allowed)
  .flatMap(([folder, allowed]) =>
    Object.keys(MAY_IMPORT)
      .filter((other) => other !== folder && !allowed.includes(other))
      .map((other) => ({ target: `./${folder}`, from: `./${other}` })),
  )

export default defineConfig([
  globalIgnores([
    "dist",
    "dist-native",
    "dist-server",
    "ios",
    "android",
    ".expo",
    "test-results",
    "assets/symbols/generated",
  ]),
  expo,
  prettier,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo*", "node:*"] },
      ],
      "no-restricted-globals": [
        "error",
        ...["window", "document", "fetch", "performance", "setTimeout"],
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        { object: "Math", property: "random" },
      ],
    },
  },
])
