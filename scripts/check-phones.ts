// Checks what can be checked of the phone builds without an SDK: their projects and their bundles.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { cp, mkdir, readFile, rm, stat } from "node:fs/promises";
import path from "node:path";
import { announce, inRepo, startExpo, succeeded } from "./commands";

const APP_ID = "np.example.check";
const MAPS_KEY = "maps-key-from-the-environment";
const MAX_ANDROID_BYTES = 10_000_000;

// Prebuild rewrites its project, so it runs on a copy, placed where it finds the same modules.
const copy = inRepo("apps/mobile/.expo/check");
const read = (file: string) => readFile(path.join(copy, file), "utf8");
const namesIn = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name]) => name).sort();

async function checkAndroid() {
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  assert.deepEqual(namesIn(manifest, /<uses-permission [^>]*\.(\w+)"(?![^>]*"remove")/g), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.match(manifest, /android:scheme="futsal"/);
  assert.match(manifest, new RegExp(MAPS_KEY));
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(await read("android/app/build.gradle"), new RegExp(`applicationId '${APP_ID}'`));
  assert.match(
    await read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"),
    /<monochrome/,
  );
}

async function checkIos() {
  const info = await read("ios/Futsal/Info.plist");
  assert.deepEqual(namesIn(info, /<key>NS(\w+)UsageDescription/g), [
    "Camera",
    "LocationWhenInUse",
    "PhotoLibrary",
  ]);
  assert.doesNotMatch(info, /Allow \$\(PRODUCT_NAME\)/, "A permission has Expo's stock text");
  assert.match(info, /<string>futsal<\/string>/);
  assert.match(info, new RegExp(MAPS_KEY));
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(await read("ios/Futsal.xcodeproj/project.pbxproj"), new RegExp(APP_ID));
  const icon = "ios/Futsal/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png";
  assert.ok(existsSync(path.join(copy, icon)), "iOS has no icon");
}

/** The bytecode and every asset that it names. */
async function checkAndroidSize() {
  type Export = { bundle: string; assets: { path: string }[] };
  const { bundle, assets }: Export = JSON.parse(await read("bundles/metadata.json")).fileMetadata
    .android;
  let bytes = 0;
  for (const file of new Set([bundle, ...assets.map((asset) => asset.path)])) {
    bytes += (await stat(path.join(copy, "bundles", file))).size;
  }
  announce(`Android's bytecode and assets weigh ${(bytes / 1e6).toFixed(2)} MB`);
  assert.ok(bytes <= MAX_ANDROID_BYTES, `The limit is ${MAX_ANDROID_BYTES / 1e6} MB`);
}

const env = {
  FUTSAL_APP_ID: APP_ID,
  GOOGLE_MAPS_API_KEY: MAPS_KEY,
};

await rm(copy, { recursive: true, force: true });
await mkdir(copy, { recursive: true });
try {
  announce("Generating the Android and iOS projects");
  for (const name of ["app.config.ts", "package.json", "assets"]) {
    await cp(inRepo("apps/mobile", name), path.join(copy, name), { recursive: true });
  }
  await succeeded(startExpo(["prebuild", "--no-install"], { cwd: copy, env: { ...env, CI: "1" } }));
  await checkAndroid();
  await checkIos();

  announce("Bundling the app for Android and iOS");
  // Hermes has no compiler for Linux on Arm.
  const hasBytecode = process.platform !== "linux" || process.arch === "x64";
  const options = hasBytecode ? [] : ["--no-bytecode"];
  const output = ["--output-dir", path.join(copy, "bundles")];
  await succeeded(
    startExpo(["export", "-p", "android", "-p", "ios", ...output, ...options], { env }),
  );
  if (hasBytecode) await checkAndroidSize();
  else announce("Without bytecode, Android's size is not checked");
} finally {
  await rm(copy, { recursive: true, force: true });
}
