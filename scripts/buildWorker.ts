// Writes the service worker that keeps everything in dist/ for offline use.
import { HASHED_NAME } from "@/server/webApp"
import { build } from "esbuild"
import { getManifest } from "workbox-build"

async function buildWorker() {
  const { manifestEntries, count, size, warnings } = await getManifest({
    globDirectory: "dist",
    globPatterns: ["**/*"],
    // Workbox's default would skip the pictures under assets/node_modules.
    globIgnores: ["sw.js", "metadata.json"],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A name with a hash may come from the HTTP cache, sparing a second download.
    dontCacheBustURLsMatching: HASHED_NAME,
  })
  if (warnings.length > 0) throw new Error(warnings.join("\n"))
  await build({
    entryPoints: ["worker/offline.ts"],
    outfile: "dist/sw.js",
    bundle: true,
    minify: true,
    target: "es2020",
    define: {
      BUILT_FILES: JSON.stringify(manifestEntries),
      "process.env.NODE_ENV": '"production"',
    },
  })
  console.log(`Kept offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`)
}

void buildWorker()
