import manifest from '../app.json'
import core from '../core/package.json'
import app from '../package.json'
import notices from '../src/screens/Licences/notices.json'

it('About has a notice for each library of the app; `npm run licences` renews them', () => {
  const names = Object.keys({ ...app.dependencies, ...core.dependencies }).filter(name => name !== core.name)
  expect(notices.filter(({ licence }) => licence).map(({ name }) => name)).toEqual(names.sort())
})

it("About shows the package's version", () => expect(manifest.version).toBe(app.version))
