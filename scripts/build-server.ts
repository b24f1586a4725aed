import { copyFile } from "node:fs/promises";
import { build } from "esbuild";
import manifest from "../package.json";
import { inRepo } from "./commands";

/** One file with core inlined. The root package's dependencies stay imports. */
export async function buildServer() {
  await build({
    entryPoints: { futsal: inRepo("apps/server/src/cli/main.ts") },
    outdir: inRepo("dist"),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  });
  // It holds only types, so it is its own declaration file.
  await copyFile(inRepo("apps/server/src/payments/gateway.ts"), inRepo("dist/gateway.d.ts"));
}
