import neostandard from 'neostandard'
import reactHooks from 'eslint-plugin-react-hooks'

const DEV_IMPORTS = { regex: '^#(dev|test)/|^(\\.\\./)+(dev|test)/', message: 'Release code cannot import dev/ or test/.' }
const CLI_IMPORTS = { regex: '^#cli/|^(\\.\\./)+cli/', message: 'cli/ runs only on Node.' }
const DEVICE_IMPORTS = { regex: '(^#app|^\\.\\.?|/src)/device/', message: 'Only the phone entry points import src/device/.' }
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on the phone.' }
const VIEW_IMPORTS = {
  regex: '^(react|react-redux|react-native.*)$|/(pages|components|hooks|styles)/',
  message: 'Controllers, the store and audio code run without React.'
}
const PAGE_IMPORTS = { regex: '/pages/', message: 'Components and hooks cannot import pages.' }
const PHONE_ONLY_IMPORTS = {
  regex: '^(@dr\\.pogodin/|@react-native-(community|async-storage)/|@sayem314/|ffmpeg-kit|react-native-(audio-api|haptic|image-picker|keychain|quick-base64|sensors|share|video|vision-camera|webview))',
  message: 'Only src/device/ imports a phone-only library.'
}
const ICON_IMPORTS = { regex: '^lucide-react-native$', message: 'Import lucide-react-native/icons/<name>: Metro does no tree shaking.' }
const RELEASE_IMPORTS = [DEV_IMPORTS, CLI_IMPORTS, NODE_IMPORTS, ICON_IMPORTS]

const GLOBALS_MISSING_ON_HERMES = [
  'Buffer', 'TextDecoder', 'WebAssembly', 'structuredClone', 'DOMException', 'ReadableStream', 'process', 'document', 'window', 'localStorage'
]
const PROPERTIES_MISSING_ON_HERMES = [
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'subtle' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' }
]

const restrictImports = (files, patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } })

export default [
  ...neostandard({ ignores: ['ios/', 'android/', 'build/', '.dev-data/'] }),
  { ...reactHooks.configs.flat.recommended, files: ['**/*.jsx', 'src/hooks/**', 'src/components/**'] },
  // Functions are named with a verb and a noun for what they do, also when a prop receives them.
  { rules: { 'react/jsx-handler-names': 'off' } },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES]
    }
  },
  {
    files: ['src/**'],
    ignores: ['src/styles/**'],
    rules: {
      'no-restricted-syntax': ['error', {
        selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
        message: 'Read colours from the theme in src/styles/.'
      }]
    }
  },
  restrictImports(['src/**'], [...RELEASE_IMPORTS, DEVICE_IMPORTS, PHONE_ONLY_IMPORTS, VIEW_IMPORTS]),
  restrictImports(['src/*.jsx', 'src/routes.js', 'src/pages/**'], [...RELEASE_IMPORTS, DEVICE_IMPORTS, PHONE_ONLY_IMPORTS]),
  restrictImports(['src/{components,hooks,styles}/**'], [...RELEASE_IMPORTS, DEVICE_IMPORTS, PHONE_ONLY_IMPORTS, PAGE_IMPORTS]),
  restrictImports(['src/device/**', 'index.js'], RELEASE_IMPORTS),
  { ...restrictImports(['dev/**'], [DEVICE_IMPORTS]), ignores: ['dev/phone.js'] },
  restrictImports(['cli/**'], [DEV_IMPORTS]),
  restrictImports(['functions/**'], [{ regex: '^#|^(\\.\\./)+(src|dev|test)/', message: 'The deployed archive holds only functions/.' }])
]
