/* global __dirname */
const { COLORS, FONT_FAMILIES, NARROW_LAYOUT_WIDTH, WIDE_LAYOUT_WIDTH } = require('./theme/tokens')

const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])
)

module.exports = {
  darkMode: 'class',
  // Absolute, because the dev entry loads this file from another directory.
  content: [`${__dirname}/{app,components,theme}/**/*.tsx`, `${__dirname}/dev/*.tsx`],
  presets: [require('nativewind/preset')],
  // font-medium and font-semibold select a family: see FONT_FAMILIES.
  corePlugins: { fontWeight: false },
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      fontFamily: FONT_FAMILIES,
      screens: { narrow: { max: `${NARROW_LAYOUT_WIDTH}px` }, wide: `${WIDE_LAYOUT_WIDTH}px` },
    },
  },
}
