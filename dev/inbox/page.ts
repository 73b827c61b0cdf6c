import { escape } from 'es-toolkit'

export interface InboxMessage {
  channel: 'email' | 'sms'
  to: string
  subject?: string
  text: string
  code?: string
  receivedAt: string
}

const styles = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
  article { border: 1px solid #8886; border-radius: 12px; padding: 1rem; margin: 1rem 0 }
  h2 { font-size: 1rem; margin: 0; overflow-wrap: anywhere }
  p { margin: 0.5rem 0 0; white-space: pre-wrap }
  .code { font-size: 2rem; font-weight: 700; letter-spacing: 0.15em; user-select: all }`

const renderMessage = ({ channel, to, subject = 'Message', text, code = '', receivedAt }: InboxMessage) => `
  <article>
    <h2>${channel === 'sms' ? 'SMS' : 'E-mail'} to ${escape(to)}</h2>
    <time datetime="${receivedAt}">${new Date(receivedAt).toLocaleTimeString('en-GB')}</time>
    <p class="code">${code}</p>
    <details><summary>${escape(subject)}</summary><p>${escape(text)}</p></details>
  </article>`

export const renderInbox = (newestFirst: InboxMessage[]) => `<!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sklyanka inbox</title>
    <style>${styles}</style>
    <main>
      <h1>Inbox</h1>
      <p>The local server's e-mail and SMS arrive here, newest first. Nothing leaves this computer.</p>
      ${newestFirst.map(renderMessage).join('') || '<article>No messages yet. Ask for a code in the app.</article>'}
    </main>
    <script>new EventSource('arrivals').onmessage = () => location.reload()</script>
  </html>`
