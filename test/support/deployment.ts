import { execFile, spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { request } from 'node:https'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { freePort } from '../../dev/postgres'

export const run = promisify(execFile)
export const shippedFile = (name: string) => readFileSync(join('server/deploy', name), 'utf8')

/** For `skipIf`. CI installs these programs, so there a missing one fails the test. */
export function lacksProgram(name: string) {
  const isMissing = Boolean(spawnSync(name, ['--version']).error) && !process.env.CI
  if (isMissing) console.warn(`Skipped: ${name} is not on PATH`)
  return isMissing
}

/** The shipped nginx file with only its ports and certificate changed, inside a main file that logs as Debian's does. */
export async function startNginx(folder: string, [first, second]: string[]) {
  const port = await freePort()
  const [certificate, key] = [join(folder, 'fullchain.pem'), join(folder, 'key.pem')]
  const selfSigned = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=api.example.org'
  await run('openssl', [...selfSigned.split(' '), '-out', certificate, '-keyout', key])
  const site = shippedFile('nginx.conf')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(':3001 ', `:${first} `)
    .replace(':3002 ', `:${second} `)
    .replaceAll('/etc/ssl/sklyanka', folder)
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(name => `${name}_temp_path ${name};`)
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; error_log error.log; events {} http { access_log access.log; ${buffers.join(' ')} ${site} }`,
  )
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], { stdio: 'inherit' })
  const exited = once(nginx, 'exit')
  onTestFinished(async () => void (nginx.kill() && (await exited)))

  const server = { host: '127.0.0.1', port, servername: 'api.example.org', ca: await readFile(certificate) }
  async function statusOf(path: string, body?: object) {
    const options = { ...server, path, method: body ? 'POST' : 'GET', headers: { 'content-type': 'application/json' } }
    const [response] = await once(request(options).end(body && JSON.stringify(body)), 'response')
    return response.resume().statusCode as number
  }
  await vi.waitFor(() => statusOf('/health'), 30_000)
  return { statusOf, logs: () => ['access.log', 'error.log'].map(name => readFileSync(join(folder, name))).join('') }
}
