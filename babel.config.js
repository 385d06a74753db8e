module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand uses import.meta, which blanks the web build unless it is transformed.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
    // Prebuild evaluates the iOS widget with Babel alone, so Babel resolves the alias.
    plugins: [['module-resolver', { cwd: 'packagejson', alias: { '^@/(.+)': './\\1' } }]],
  };
};
