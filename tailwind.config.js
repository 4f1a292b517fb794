const path = require('node:path');
const { fixedColors, themes } = require('./src/constants/colors');

// ThemeScope sets these variables.
const themeColors = Object.fromEntries(
  Object.keys(themes.light).map((name) => [name, `var(--color-${name})`]),
);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{js,jsx}'), path.join(__dirname, 'dev/browser/*.jsx')],
  presets: [require('nativewind/preset')],
  // Each weight is a font family of its own, as Android requires.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...fixedColors, ...themeColors },
    fontSize: {
      amount: ['56px', '64px'],
      display: ['40px', '46px'],
      title: ['28px', '34px'],
      subtitle: ['22px', '28px'],
      heading: ['18px', '24px'],
      body: ['16px', '22px'],
      small: ['14px', '19px'],
      caption: ['12px', '16px'],
    },
    extend: {
      fontFamily: {
        regular: 'Onest-Regular',
        medium: 'Onest-Medium',
        semibold: 'Onest-SemiBold',
        bold: 'Onest-Bold',
      },
      borderRadius: { tile: '14px', field: '16px', panel: '20px', hero: '24px', sheet: '28px' },
    },
  },
};
