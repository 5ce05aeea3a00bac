// NativeWind runs Tailwind with the config of the working directory, whatever `configPath` says.
module.exports = require('../tailwind.config')
