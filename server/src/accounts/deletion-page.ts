import { randomUUID } from 'node:crypto'
import { MAX_ADDRESS_LENGTH } from '@sklyanka/core'
import type { Request, Response } from 'express'
import { z } from 'zod'
import type { Context } from '../context'
import { ApiError, defineRoute, guest } from '../http'
import { toApiError } from '../http/failures'
import { markup, sendPage } from '../http/page'
import { checked, languageOf, limitedParser } from '../http/read-request'
import { proveAddress, sendCodeTo } from './address-proof'
import type { DeleteAccount } from './deletion'
import { deletionPageTexts } from './deletion-page-texts'
import { findUserIdByAddress } from './users'

type Texts = typeof deletionPageTexts.ru

const formSchema = z.object({ address: z.string(), code: z.string().optional(), requestId: z.guid().optional() })
type Form = z.infer<typeof formSchema>

const parseForm = limitedParser('form', 8 * 1024)
const textsFor = (request: Request) => deletionPageTexts[languageOf(request)]

const problemLine = (problem?: string) => markup`<p id="problem" role="alert">${problem}</p>`
const startAgainLink = (texts: Texts) => markup`<p><a href="delete-account">${texts.startAgain}</a></p>`

const addressStep = (texts: Texts, form?: Form, problem?: string) => markup`
  <p>${texts.consequence}</p>
  <form method="post">
    <label for="address">${texts.address}</label>
    <input id="address" name="address" value="${form?.address}" maxlength="${String(MAX_ADDRESS_LENGTH)}" required
      inputmode="email" autocomplete="username" autocapitalize="none" aria-describedby="problem">
    ${problemLine(problem)}
    <button>${texts.getCode}</button>
  </form>`

/** With the same `requestId`, the code works again after a deletion that failed. */
const codeStep = (texts: Texts, { address, requestId = randomUUID() }: Form, problem?: string) => markup`
  <p>${texts.codeSent(address)}</p>
  <form method="post">
    <input type="hidden" name="address" value="${address}">
    <input type="hidden" name="requestId" value="${requestId}">
    <label for="code">${texts.code}</label>
    <input id="code" name="code" required inputmode="numeric" autocomplete="one-time-code" aria-describedby="problem">
    ${problemLine(problem)}
    <button class="danger">${texts.confirm}</button>
  </form>
  ${startAgainLink(texts)}`

function problemOf({ problems, ourFault }: Texts, { status, code }: ApiError) {
  if (status === 422) return problems.invalid_address
  return code in problems ? problems[code as keyof typeof problems] : ourFault
}

function show({ settings }: Context, response: Response, content: ReturnType<typeof markup>) {
  sendPage(response, textsFor(response.req).title, content, [settings.OPERATOR_NAME, settings.OPERATOR_CONTACT])
}

/** For someone who no longer has the app. */
export function createDeletionPages(deleteAccount: DeleteAccount) {
  async function takeStep(context: Context, request: Request, { address, code, requestId }: Form) {
    const texts = textsFor(request)
    if (code === undefined) return codeStep(texts, await sendCodeTo(context, request, address))

    const proven = await proveAddress(context, request, { address, code, requestId })
    const userId = await findUserIdByAddress(context.db, proven)
    if (!userId) return markup`<p role="status">${texts.noAccount(proven)}</p>${startAgainLink(texts)}`
    await deleteAccount(context, userId)
    return markup`<p role="status">${texts.deleted(proven)}</p>`
  }

  const page = { path: '/delete-account', access: guest }
  return [
    defineRoute({
      ...page,
      method: 'get',
      summary: 'Asks for the address of the account to delete',
      handle: ({ context, request, response }) => show(context, response, addressStep(textsFor(request))),
    }),
    defineRoute({
      ...page,
      method: 'post',
      summary: 'Sends a sign-in code or, given the code, deletes the account',
      uploads: { 'application/x-www-form-urlencoded': formSchema },
      async handle({ context, request, response }) {
        await parseForm(request, response)
        const form = checked(formSchema, request.body)
        const content = await takeStep(context, request, form).catch(err => {
          if (!(err instanceof ApiError)) context.log.error({ err }, 'the deletion page failed')
          const [texts, failure] = [textsFor(request), toApiError(err)]
          response.status(failure.status)
          return (form.code === undefined ? addressStep : codeStep)(texts, form, problemOf(texts, failure))
        })
        show(context, response, content)
      },
    }),
  ]
}
