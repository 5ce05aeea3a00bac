const { withInfoPlist } = require('expo/config-plugins')

const PRESET_TYPE = declareType('app.tonekiln.preset', 'Tonekiln preset', 'tonekiln')
const CAPTURE_TYPE = declareType('app.tonekiln.nam', 'Neural amp capture', 'nam')
const SYSTEM_TYPE_IDENTIFIERS = ['com.microsoft.waveform-audio', 'public.zip-archive']
/** Android gives the first one to every extension that it does not know, ours included. */
const MIME_TYPES = ['application/octet-stream', 'application/zip', 'audio/wav', 'audio/x-wav']

/** Offers the app for presets, captures, impulse responses and packs. See app/+native-intent.ts. */
module.exports = function withFileTypes(config) {
  const data = MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType }))
  const intentFilter = { action: 'VIEW', category: ['DEFAULT'], data }
  config.android.intentFilters = [...(config.android.intentFilters ?? []), intentFilter]
  return withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      UTExportedTypeDeclarations: [PRESET_TYPE],
      UTImportedTypeDeclarations: [CAPTURE_TYPE],
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        declareDocument('Preset', 'Owner', [PRESET_TYPE.UTTypeIdentifier]),
        declareDocument('Capture', 'Alternate', [CAPTURE_TYPE.UTTypeIdentifier]),
        declareDocument('Impulse response or pack', 'Alternate', SYSTEM_TYPE_IDENTIFIERS),
      ],
    })
    return modConfig
  })
}

function declareType(identifier, description, extension) {
  return {
    UTTypeIdentifier: identifier,
    UTTypeDescription: description,
    UTTypeConformsTo: ['public.data'],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  }
}

function declareDocument(name, rank, typeIdentifiers) {
  return { CFBundleTypeName: name, LSHandlerRank: rank, LSItemContentTypes: typeIdentifiers }
}
