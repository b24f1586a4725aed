module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware reads import.meta, which a web bundle cannot hold.
      ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
      "nativewind/babel",
    ],
  };
};
