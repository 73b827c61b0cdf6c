import { execSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from '@playwright/test'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function installed() {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)))
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find(path => existsSync(path))
}

/** The path of Chromium, which is installed first where there is none. */
export function findChromium() {
  if (!installed()) {
    const isDebianRoot = process.getuid?.() === 0 && existsSync('/etc/debian_version')
    const command = isDebianRoot ? 'apt-get update && apt-get install -y chromium' : 'npx playwright install chromium'
    execSync(command, { stdio: 'inherit' })
  }
  return installed()
}

/** The map needs WebGL, which a machine with no graphics card draws in software. */
export const CHROMIUM_FLAGS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  '--disable-quic',
]
