import { createRequire } from 'node:module'
import { inProject } from './project'

it('loads the app’s own modules at launch, as the other tests do, and a library’s at their first use', async () => {
  const { transformer } = createRequire(import.meta.url)(inProject('metro.config.js'))
  const { blockList } = (await transformer.getTransformOptions()).transform.inlineRequires
  const files = ['src/screens/Home/index.ts', 'node_modules/react-native/index.js']
  expect(files.map(file => inProject(file) in blockList)).toEqual([true, false])
})
