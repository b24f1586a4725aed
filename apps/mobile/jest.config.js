function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup",
    ],
    setupFilesAfterEnv: ["<rootDir>/src/testing/native-mocks.ts", "<rootDir>/src/testing/setup.ts"],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("|@expo|", "|@expo|@flyerhq|@shopify|"),
    ),
  };
}

module.exports = { projects: ["android", "ios"].map(project), testTimeout: 120_000 };
