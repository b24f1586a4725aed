// Runs every suite, even after one fails, and ends with the sum of their results.
import type { ChildProcess } from "node:child_process";
import { mkdir, readFile, rm } from "node:fs/promises";
import { buildWeb } from "./build-web";
import { announce, exitCodeOf, inRepo, startTool } from "./commands";
import { findChromium } from "./programs";

type Tally = { passed: number; failed: number };
type JestReport = { numPassedTests: number; numFailedTests: number };
type PlaywrightReport = { stats: { expected: number; unexpected: number; flaky: number } };

const REPORT = inRepo("test-results/report.json");

async function tallyOf(runner: ChildProcess): Promise<Tally> {
  const broke = (await exitCodeOf(runner)) !== 0;
  const report: JestReport | PlaywrightReport = JSON.parse(await readFile(REPORT, "utf8"));
  const { passed, failed } =
    "stats" in report
      ? { passed: report.stats.expected, failed: report.stats.unexpected + report.stats.flaky }
      : { passed: report.numPassedTests, failed: report.numFailedTests };
  // A file that does not load fails the run without failing any test.
  return { passed, failed: broke ? Math.max(failed, 1) : failed };
}

const coreAndServer = () =>
  tallyOf(
    startTool("vitest", ["run", "--reporter=default", "--reporter=json", `--outputFile=${REPORT}`]),
  );

const components = () =>
  tallyOf(startTool("jest", ["--json", `--outputFile=${REPORT}`], { cwd: inRepo("apps/mobile") }));

async function browserFlows() {
  if (!findChromium()) {
    announce("Skipped the browser flows: install Chromium or Chrome, or set CHROMIUM_PATH");
    return { passed: 0, failed: process.env.CI ? 1 : 0 };
  }
  await buildWeb();
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  return tallyOf(startTool("playwright", ["test", "--reporter=list,json"], { env }));
}

const suites: Record<string, () => Promise<Tally>> = {
  "core and the server": coreAndServer,
  "components, as Android and as iOS": components,
  "browser flows": browserFlows,
};

const total: Tally = { passed: 0, failed: 0 };
await mkdir(inRepo("test-results"), { recursive: true });
for (const [name, run] of Object.entries(suites)) {
  announce(`Testing ${name}`);
  await rm(REPORT, { force: true });
  const { passed, failed } = await run().catch((error: unknown) => {
    console.error(error);
    return { passed: 0, failed: 1 };
  });
  total.passed += passed;
  total.failed += failed;
}

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
