import { readdirSync } from "node:fs";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

/** A feature may use only those before it, and only through their index. */
const FEATURES = [
  "auth",
  "images",
  "notifications",
  "payments",
  "venues",
  "bookings",
  "search",
  "chat",
  "matches",
  "feed",
  "account",
  "owner",
];
/** These put the features together, so they may use any. Every other folder is shared. */
const ASSEMBLERS = ["cli", "demo", "testing", "__tests__"];
const TESTS = ["**/__tests__/**", "**/*.{test,spec}.{ts,tsx}"];

function zonesWithin(source) {
  const under = (folders) => folders.map((folder) => `${source}/${folder}`);
  const shared = readdirSync(new URL(source, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && ![...FEATURES, ...ASSEMBLERS].includes(entry.name))
    .map((entry) => entry.name);
  return [
    { target: under(shared), from: under(FEATURES), message: "Shared code uses no feature." },
    {
      target: under([...shared, ...FEATURES]),
      from: under(ASSEMBLERS),
      message: "Only tests and the command use this folder.",
    },
    ...FEATURES.flatMap((feature, place) => [
      {
        target: under(FEATURES.slice(0, place)),
        from: `${source}/${feature}`,
        message: `Features use only earlier ones: ${FEATURES.join(", ")}.`,
      },
      {
        target: under([...FEATURES.slice(place + 1), "../app", "app.ts"]),
        from: `${source}/${feature}`,
        except: ["index.ts"],
        message: `Use ${feature} through its index.`,
      },
    ]),
  ].filter(({ target }) => target.length > 0);
}

const zones = [
  { target: "packages", from: "apps", message: "Core uses neither app." },
  { target: "apps/mobile", from: "apps/server", message: "The apps share only core." },
  { target: "apps/server", from: "apps/mobile", message: "The apps share only core." },
  ...zonesWithin("apps/server/src"),
  ...zonesWithin("apps/mobile/src"),
];

const readingsOfTheTime = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='moment'][arguments.length=0]",
  "CallExpression[callee.object.name='moment'][callee.property.name='utc'][arguments.length=0]",
  "TaggedTemplateExpression[tag.name='sql'] TemplateElement[value.raw=/\\b(now\\(|current_(timestamp|date))/i]",
].map((selector) => ({ selector, message: "Take the time from the clock." }));

export default defineConfig(
  globalIgnores(["**/{dist,.data,.expo,test-results}/", "apps/mobile/{android,ios}/"]),
  {
    ignores: ["apps/mobile/**"],
    extends: [typescript.configs.recommended],
    plugins: { import: importPlugin },
  },
  {
    files: ["apps/mobile/**/*.{js,cjs,mjs,ts,tsx}"],
    extends: [expo],
    // These parse every dependency to learn what the type checker already knows.
    rules: Object.fromEntries(
      ["named", "namespace", "export", "no-named-as-default", "no-named-as-default-member"].map(
        (rule) => [`import/${rule}`, "off"],
      ),
    ),
  },
  {
    settings: {
      "import/resolver": {
        typescript: { project: `${import.meta.dirname}/apps/mobile/tsconfig.json` },
      },
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
      "no-restricted-syntax": ["error", ...readingsOfTheTime],
    },
  },
  { files: ["**/{clock,*-clock}.ts"], rules: { "no-restricted-syntax": "off" } },
  {
    files: ["packages/core/**/*.ts"],
    ignores: TESTS,
    rules: { "import/no-nodejs-modules": "error" },
  },
  // A jest.mock factory cannot use imports.
  {
    files: [...TESTS, "apps/mobile/{jest*,jest*/**,src/testing/**}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
