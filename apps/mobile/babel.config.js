module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
    'nativewind/babel',
  ],
  // Drizzle's migrations are .sql files, which ship inside the bundle as text.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
