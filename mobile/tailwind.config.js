module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./{app,components}/**/*.tsx', './dev/*.tsx'] },
  presets: [require('nativewind/preset')],
}
