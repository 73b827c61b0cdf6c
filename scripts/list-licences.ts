// npm run licences: writes the notices that About shows, from the packages that the app and core depend on.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'))

/** Licence files are wrapped for a terminal, which reads badly on a phone. */
const unwrapped = (text: string) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')

function noticeOf(name: string) {
  const folder = [join('core/node_modules', name), join('node_modules', name)].find(existsSync) ?? name
  const files = readdirSync(folder).filter(file => /^(licen[cs]e|notice)/i.test(file))
  const text = files.map(file => unwrapped(readFileSync(join(folder, file), 'utf8'))).join('\n\n')
  return { name, licence: readJson(join(folder, 'package.json')).license, text }
}

const names = ['package.json', 'core/package.json'].flatMap(path => Object.keys(readJson(path).dependencies))
const notices = [...new Set(names)]
  .filter(name => !name.startsWith('@sklyanka/'))
  .sort()
  .map(noticeOf)
writeFileSync('src/screens/Licences/notices.json', `${JSON.stringify(notices, null, 2)}\n`)
