module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements `import()` itself; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
