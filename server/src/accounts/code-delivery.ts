import type { SignInAddress } from '@sklyanka/core'
import type { Context } from '../context'
import { senderTo } from '../delivery'
import { ApiError } from '../http'
import type { SendCode } from './codes'

// A Cyrillic SMS longer than 70 characters is billed as two.
const wording = {
  ru: (code: string) => ({
    phone: { text: `Склянка: код для входа ${code}. Никому его не сообщайте.` },
    email: {
      subject: 'Код для входа в «Склянку»',
      text: [
        'Ваш код для входа в «Склянку»:',
        code,
        'Он действует 10 минут. Никому его не сообщайте.',
        'Если вы не запрашивали код, просто удалите это письмо.',
      ].join('\n\n'),
    },
  }),
  en: (code: string) => ({
    phone: { text: `Sklyanka: your sign-in code is ${code}. Do not share it.` },
    email: {
      subject: 'Your Sklyanka sign-in code',
      text: [
        'Your Sklyanka sign-in code:',
        code,
        'It is good for 10 minutes. Do not share it with anyone.',
        'If you did not ask for a code, just delete this message.',
      ].join('\n\n'),
    },
  }),
}

const unavailable = {
  email: 'Signing in by e-mail is not set up on this server: it has no SMTP_URL.',
  phone: 'Signing in by phone is not set up on this server: it has no SMS_GATEWAY_URL.',
}

const failures = {
  no_such_address: () => new ApiError(422, 'delivery_failed', 'The mail server knows no such address.'),
  over_daily_total: () =>
    new ApiError(429, 'sms_limit_reached', 'This server has sent all the SMS that it may in a day.'),
  failed: () => new ApiError(503, 'delivery_failed', "The server's mail or SMS service failed. Try again shortly."),
}

/** Gives what sends a code to this address, or refuses if the server has no way to reach it. */
export function codeSenderFor(context: Context, recipient: SignInAddress, language: keyof typeof wording): SendCode {
  const send = senderTo(context, recipient, 'codes')
  if (send === 'channel_unavailable') throw new ApiError(400, send, unavailable[recipient.kind])
  if (send === 'country_not_served') throw new ApiError(400, send, 'This server sends no SMS to that country.')

  return async code => {
    const outcome = await send(wording[language](code)[recipient.kind])
    if (outcome === 'sent' || outcome === 'unconfirmed') return outcome
    throw failures[outcome]()
  }
}
