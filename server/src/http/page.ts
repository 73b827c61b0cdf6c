import { escape } from 'es-toolkit'
import type { Response } from 'express'
import { languageOf } from './read-request'

class Markup {
  constructor(readonly text: string) {}
}

type Part = string | Markup | Markup[] | undefined

const textOf = (part: Part = ''): string =>
  typeof part === 'string' ? escape(part) : Array.isArray(part) ? part.map(textOf).join('') : part.text

/** A template whose values are escaped, unless they are such templates themselves. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(textOf)))

const STYLE = markup`
  :root { color-scheme: light dark; --text: #1a1a1a; --ground: #fff; --quiet: #666; --green: #2b7a3d; --red: #c62828 }
  @media (prefers-color-scheme: dark) {
    :root { --text: #fff; --ground: #1a1a1a; --quiet: #b0b0b0; --green: #74cf88; --red: #ff8f87 }
  }
  body { margin: 0 auto; padding: 24px 16px; max-width: 34rem; font: 1rem/1.5 system-ui, sans-serif;
    color: var(--text); background: var(--ground); overflow-wrap: anywhere }
  header, a { color: var(--green) }
  header { font-size: 1.125rem; font-weight: 600 }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  p { white-space: pre-line }
  label { display: block; margin-top: 24px; font-weight: 500 }
  input, button { box-sizing: border-box; width: 100%; min-height: 50px; padding: 8px 16px; border-radius: 8px; font: inherit }
  input { margin-top: 4px; border: 1px solid var(--quiet); color: inherit; background: none }
  button { margin-top: 16px; border: 0; color: #fff; background: #2b7a3d; font-weight: 600; cursor: pointer }
  button.danger { background: #c62828 }
  [role=alert] { margin: 8px 0 0; color: var(--red) }
  footer { margin-top: 32px; color: var(--quiet); font-size: 0.875rem }`

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

/** A plain page with no script, in the language that the browser prefers. */
export function sendPage(response: Response, title: string, content: Markup, footer: (string | undefined)[]) {
  const language = languageOf(response.req)
  const product = { ru: 'Склянка', en: 'Sklyanka' }[language]
  const page = markup`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${product}</title>
<style>${STYLE}</style>
<header>${product}</header>
<main><h1>${title}</h1>${content}</main>
<footer>${footer.filter(Boolean).join(' · ')}</footer>
</html>`
  response.set({ 'Content-Security-Policy': POLICY, 'Cache-Control': 'no-store' }).type('html').end(page.text)
}
