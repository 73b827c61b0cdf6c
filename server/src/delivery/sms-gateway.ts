import { UnconfirmedError, type Courier, type Message } from './courier'

interface Gateway {
  url: string
  /** What the body of a good reply holds. Without it, any body that shows no error will do. */
  success?: RegExp
  timeoutMs: number
}

/** Gateways answer 200 whatever happened, and report an error in the body. */
const ERROR_MARKS = [
  /"(errors?|error_?code)"\s*:\s*(?!\s|null|false|0\b|"0?"|\[\s*\]|\{\s*\})/i,
  /"(success|ok)"\s*:\s*false/i,
  /"(status|result)"\s*:\s*"(err|fail|reject|no credits)/i,
  /^\s*error|<error/i,
  // SMS.ru without json=1, where 100 is success.
  /^(100\s+)?[2-5]\d\d(\r?\n|$)/,
]
const ERROR_NUMBER = /(?:(?:status|error)_code"\s*:|ERROR =)\s*(?!100\b)(\d{1,4})\b/
const CUT_OFF_CODES = ['UND_ERR_SOCKET', 'ECONNRESET']

/** POSTs `{to, text}` as JSON. If the address itself holds `{text}`, it is filled in and asked with GET. */
function requestFor(template: string, { to, text }: Message) {
  const values = { '{to}': to, '{digits}': to.replace('+', ''), '{text}': text }
  const url = new URL(
    template.replace(/\{(to|digits|text)\}/g, name => encodeURIComponent(values[name as keyof typeof values])),
  )
  const headers = new Headers()
  if (url.username) {
    const login = decodeURIComponent(`${url.username}:${url.password}`)
    headers.set('Authorization', `Basic ${Buffer.from(login).toString('base64')}`)
    url.username = url.password = ''
  }
  if (template.includes('{text}')) return new Request(url, { headers })
  headers.set('Content-Type', 'application/json')
  return new Request(url, { method: 'POST', headers, body: JSON.stringify({ to, text }) })
}

async function ask(request: Request, timeoutMs: number) {
  try {
    const response = await fetch(request, { redirect: 'error', signal: AbortSignal.timeout(timeoutMs) })
    return { ok: response.ok, status: response.status, body: await response.text() }
  } catch (error) {
    const { name, cause } = error as Error & { cause?: { code?: string } }
    const mayHaveSent = name === 'TimeoutError' || CUT_OFF_CODES.includes(cause?.code ?? '')
    throw mayHaveSent ? new UnconfirmedError('The SMS gateway did not answer', { cause: error }) : error
  }
}

export const createSmsCourier = ({ url, success, timeoutMs }: Gateway): Courier => ({
  async send(message) {
    const { ok, status, body } = await ask(requestFor(url, message), timeoutMs)
    if (ok && (success ? success.test(body) : !ERROR_MARKS.some(mark => mark.test(body)))) return
    const failure =
      status === 504 ? new UnconfirmedError('The SMS gateway timed out') : new Error('The SMS gateway refused')
    // The body may quote the number and the text, so only the gateway's error number is kept for the log.
    throw Object.assign(failure, { responseCode: status, code: ERROR_NUMBER.exec(body)?.[1] })
  },
})
