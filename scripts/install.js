// Installs the dependencies unless they match the lockfile. Plain JavaScript, since it runs first.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const root = new URL("..", import.meta.url);

function packagesIn(lockfile) {
  const file = new URL(lockfile, root);
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")).packages : undefined;
}

const installed = packagesIn("node_modules/.package-lock.json");
const isMissing = ([path, wanted]) =>
  path.includes("node_modules/") &&
  !wanted.optional &&
  installed?.[path]?.version !== wanted.version;

if (Object.entries(packagesIn("package-lock.json")).some(isMissing)) {
  console.error("› Installing dependencies, which takes a minute or two");
  const { status } = spawnSync(`npm ${installed ? "install" : "ci"} --include=dev --no-fund`, {
    cwd: root,
    shell: true,
    stdio: ["ignore", process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
}
