const { palettes } = require('./src/theme/palettes');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.tsx`],
  corePlugins: { preflight: false },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeScope sets these variables, so one class serves light and dark.
    colors: Object.fromEntries(
      Object.keys(palettes.light).map((name) => [name, `var(--${name})`]),
    ),
    borderRadius: { control: '14px', panel: '20px', full: '999px' },
  },
};
