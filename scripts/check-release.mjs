// Gradle and Xcode run this before a release build. The argument is the platform's map folder.
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

const [mapFolder = ''] = process.argv.slice(2)
const serverUrl = process.env.SKLYANKA_SERVER_URL ?? ''

// Xcode shows a line that starts with "error:" as a build error.
function refuse(reason) {
  console.error(`error: ${reason} See docs/phone-builds.md.`)
  process.exitCode = 1
}

if (!serverUrl.startsWith('https://') || !URL.canParse(serverUrl)) {
  refuse(
    `SKLYANKA_SERVER_URL must be the server's https:// address, and is ${serverUrl ? `"${serverUrl}"` : 'not set'}.`,
  )
}

for (const part of ['tiles', 'glyphs']) {
  const folder = join(mapFolder, part)
  const isFilled = existsSync(folder) && readdirSync(folder, { recursive: true }).some(file => file.endsWith('.pbf'))
  if (!isFilled) refuse(`The map's ${part} are missing from ${folder}.`)
}
