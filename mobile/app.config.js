const { version } = require('../package.json')

module.exports = {
  name: 'Tonekiln',
  slug: 'tonekiln',
  version,
  scheme: 'tonekiln',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
}
