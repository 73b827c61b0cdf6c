import { readFileSync } from 'node:fs'
import { operatorSchema, type Operator } from '@sklyanka/core'
import { CommandError } from '../command-error'
import { perContext } from '../context'
import type { Domain } from '../domain'
import { defineRoute, guest, notFound } from '../http'
import { markup, sendPage } from '../http/page'
import { languageOf } from '../http/read-request'

const POLICY_TITLES = { ru: 'Политика обработки персональных данных', en: 'Privacy policy' }

function readPolicy(file: string) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)).replace(/\r\n/g, '\n').trim()
  } catch (cause) {
    throw new CommandError(`OPERATOR_POLICY_FILE: cannot read ${file} as plain text in UTF-8.`, { cause })
  }
}

const operatorOf = perContext(({ settings }): Operator => ({
  name: settings.OPERATOR_NAME,
  contact: settings.OPERATOR_CONTACT,
  policy: settings.OPERATOR_POLICY_FILE && readPolicy(settings.OPERATOR_POLICY_FILE),
}))

export const operatorDomain: Domain = {
  beforeServing: operatorOf,
  routes: [
    defineRoute({
      method: 'get',
      path: '/operator',
      summary: 'Who runs this server and answers for the data on it, with their privacy policy',
      access: guest,
      reply: operatorSchema,
      cacheable: true,
      handle: ({ context }) => operatorOf(context),
    }),
  ],
  pages: [
    defineRoute({
      method: 'get',
      path: '/privacy',
      summary: "The operator's privacy policy",
      access: guest,
      handle({ context, request, response }) {
        const { name, contact, policy } = operatorOf(context)
        if (!policy) throw notFound('The operator has published no policy.')
        const paragraphs = policy.split(/\n\s*\n/).map(paragraph => markup`<p>${paragraph}</p>`)
        sendPage(response, POLICY_TITLES[languageOf(request)], markup`${paragraphs}`, [name, contact])
      },
    }),
  ],
}
