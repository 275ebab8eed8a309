import { readdirSync } from 'node:fs'
import { builtinModules } from 'node:module'
import { join } from 'node:path'
import importPlugin from 'eslint-plugin-import'

// Who may import whom. docs/architecture.md gives the reasons.

const root = import.meta.dirname
const APP = 'apps/mobile'
const SERVER = 'apps/server/src'

/** Each layer may import those after it, and none before it. */
function layers(folder, names) {
  return names.slice(1).map((name, index) => ({
    target: `${folder}/${name}`,
    from: names.slice(0, index + 1).map((above) => `${folder}/${above}`),
    message: `Imports run one way: ${names.join(' → ')}.`,
  }))
}

const features = readdirSync(join(root, SERVER, 'features'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name)

const zones = [
  ...layers('packages', ['client', 'contracts', 'domain']),
  ...layers(APP, ['app', 'components', 'hooks', 'store', 'lib']),
  ...layers(SERVER, ['commands', 'features', 'platform']),
  { target: ['apps', 'packages'], from: 'dev', message: 'The release must work without dev/.' },
  { target: 'packages', from: 'apps', message: 'A package never imports an app.' },
  { target: APP, from: 'apps/server', message: 'Apps never import each other.' },
  { target: 'apps/server', from: APP, message: 'Apps never import each other.' },
  { target: `${SERVER}/platform`, from: `${SERVER}/http`, message: 'The platform knows no HTTP.' },
  { target: `${SERVER}/http`, from: `${SERVER}/commands`, message: 'Commands start the app.' },
  ...features.map((name) => ({
    target: [
      ...features.filter((other) => other !== name).map((other) => `${SERVER}/features/${other}`),
      ...['commands', 'http'].map((folder) => `${SERVER}/${folder}`),
    ],
    from: `${SERVER}/features/${name}`,
    except: ['./service.ts'],
    message: 'Reach a feature through its service.ts.',
  })),
]

const noHttp = { regex: '(^|/)http/|routes$', message: 'Only routes know of HTTP.' }

/** What each group of files may not import, whatever the zones allow. */
const bans = [
  {
    files: ['packages/**'],
    patterns: [
      {
        regex: `^(node:|react|expo|(${builtinModules.join('|')})$)`,
        message: 'Packages run on the phone and the server alike: no React and no Node.',
      },
    ],
  },
  { files: [`${SERVER}/features/*/**`], patterns: [noHttp] },
  {
    files: [`${SERVER}/features/*/**/*queries.ts`],
    patterns: [noHttp, { regex: '^\\./service$', message: 'Services call queries.' }],
  },
  {
    files: [`${SERVER}/features/*/**/*routes.ts`],
    patterns: [
      {
        regex: '/http/(?!(route|upload|download)$)',
        message: 'Routes use route, upload and download.',
      },
      { regex: 'queries$', message: 'Routes call the service, which calls the queries.' },
    ],
  },
  ...appBans(),
]

function appBans() {
  const iconBarrel = {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon by itself: lucide-react-native/icons/NAME.',
  }
  const device = {
    regex:
      '^(@react-native-async-storage/|expo-(secure-store|file-system|sharing|intent-launcher|' +
      'image-picker|document-picker|notifications))',
    allowTypeImports: true,
    message: 'Only lib/device touches storage, files, pickers and notifications.',
  }
  const client = [
    { regex: '(^|/)hooks/data/api$|^axios$', message: 'Only hooks call the server.' },
    { regex: '^@coop/client$', importNames: ['createClient'], message: 'Only hooks call it.' },
  ]
  return [
    { files: [`${APP}/**`], patterns: [iconBarrel, device, ...client] },
    { files: [`${APP}/hooks/**`], patterns: [iconBarrel, device] },
    { files: [`${APP}/lib/device/**`], patterns: [iconBarrel, ...client] },
  ]
}

export function importRules(tests) {
  return [
    {
      files: ['**/*.{ts,tsx}'],
      plugins: { import: importPlugin },
      settings: {
        'import/extensions': ['.ts', '.tsx'],
        'import/ignore': ['node_modules'],
        'import/resolver': { typescript: { project: join(root, APP, 'tsconfig.json') } },
      },
      rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
    },
    {
      files: ['{apps,packages}/**/*.{ts,tsx}'],
      ignores: tests,
      rules: { 'import/no-restricted-paths': ['error', { basePath: root, zones }] },
    },
    ...bans.map(({ files, patterns }) => ({
      files,
      ignores: tests,
      rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
    })),
  ]
}
