import expoConfig from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescriptEslint from 'typescript-eslint'

const WORKSPACES = ['rig', 'engine', 'mobile', 'server', 'desktop']

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Only dev entry points and tests import stand-ins.',
}
const NODE_IMPORTS = {
  regex: '^node:|^@tonekiln/engine/node/',
  message: 'This code also runs outside Node.',
}
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: Metro would bundle every icon.',
}
const BROWSER_GLOBALS = [
  'AudioContext',
  'BroadcastChannel',
  'CompressionStream',
  'DecompressionStream',
  'MessageChannel',
  'OfflineAudioContext',
  'ResizeObserver',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'Phones lack this API. Use it in a .web file or under web/.' }))
const UNSUPPORTED_PROPERTIES = [
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['fromAsync', 'groupBy', 'throwIfAborted', 'toSorted', 'withResolvers'].map((property) => ({
    property,
  })),
].map((entry) => ({ ...entry, message: 'Not every JavaScript engine that runs this code has it.' }))

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/dist/',
    '**/.expo/',
    '**/generated/',
    '**/public/',
    '**/expo-env.d.ts',
    'mobile/ios/',
    'mobile/android/',
    'test-results/',
  ]),
  {
    files: ['mobile/**'],
    extends: [expoConfig],
    rules: {
      // The type checker covers these, and they parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'max-depth': ['error', 4],
      'max-lines': ['error', 400],
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['engine/dsp/**'],
    rules: {
      // AssemblyScript narrows only local variables, and its literals can exceed 53 bits.
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-loss-of-precision': 'off',
    },
  },
  restrictImports(['rig/src/**'], ['rig'], [NODE_IMPORTS]),
  restrictImports(['engine/{src,wasm,web}/**'], ['rig', 'engine'], [NODE_IMPORTS]),
  restrictImports(['engine/node/**'], ['rig', 'engine']),
  restrictImports(
    ['engine/{dsp,protocol}/**'],
    [],
    [{ regex: '^[^.]|/src/', message: 'The DSP core imports only itself and the protocol.' }]
  ),
  restrictImports(['server/src/**'], ['rig', 'engine', 'server']),
  {
    ...restrictImports(
      ['mobile/**/*.{ts,tsx}'],
      ['rig', 'engine', 'mobile'],
      [NODE_IMPORTS, ICON_INDEX_IMPORT]
    ),
    ignores: ['mobile/{dev,test,scripts,plugins}/**', 'mobile/*.config.ts'],
  },
  {
    files: ['rig/src/**', 'engine/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', '**/{web,desktop,test,scripts}/**'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
    },
  }
)

function restrictImports(files, allowedWorkspaces, extraPatterns = []) {
  const forbidden = WORKSPACES.filter((name) => !allowedWorkspaces.includes(name)).join('|')
  const workspaceImports = {
    regex: `^(@tonekiln/|(\\.\\./){2,})(${forbidden})(/|$)`,
    message: 'See the import table in docs/architecture.md.',
  }
  const patterns = [workspaceImports, DEV_IMPORTS, ...extraPatterns]
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}
