const { dependencies } = require('./package.json')

const layers = ['app', 'screens', 'features', 'entities', 'shared']
const forbid = (name, from, to) => ({ name, severity: 'error', from, to })

// These only draw, so any component may use them. Every other native library has one adapter in src/shared.
const drawing =
  /^react-native(-(svg|reanimated|worklets|gesture-handler|safe-area-context|screens|keyboard-controller|gifted-charts|zoom-toolkit))?$/
const deviceLibraries = Object.keys(dependencies).filter(name => name.includes('react-native') && !drawing.test(name))

module.exports = {
  forbidden: [
    ...layers
      .slice(1)
      .map((layer, above) =>
        forbid(
          `${layer}-imports-downward`,
          { path: `^src/${layer}/` },
          { path: `^src/(${layers.slice(0, above + 1).join('|')})/` },
        ),
      ),
    forbid(
      'screens-stand-alone',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
    forbid(
      'features-stand-alone',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'slices-are-used-through-their-index',
      { path: '^src/([^/]+/[^/]+)' },
      { path: '^src/(features|entities|screens)/', pathNot: ['^src/$1/', '^src/[^/]+/[^/]+/index\\.ts$'] },
    ),
    forbid(
      'device-libraries-have-adapters',
      { pathNot: '^src/shared/' },
      { path: `^node_modules/(${deviceLibraries.join('|')})/` },
    ),
    forbid('product-needs-no-tooling', {}, { path: '^(dev|test|bench|scripts)/' }),
    forbid('core-stands-alone', { path: '^core/' }, { path: '^(src|server)/|^node_modules/react' }),
    forbid('core-and-app-need-no-node', { path: '^(core|src)/' }, { dependencyTypes: ['core'] }),
    forbid('app-and-server-meet-in-core', { path: '^(src|server)/' }, { path: '^(src|server)/', pathNot: '^$1/' }),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('imports-resolve', {}, { couldNotResolve: true, dependencyTypesNot: ['type-only'] }),
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
}
