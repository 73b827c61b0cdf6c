import type { SignInAddress } from '@sklyanka/core'
import type { Context } from '../context'
import { couriersOf, RecipientRefusedError } from '../delivery'
import { ApiError } from '../http'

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

/** Gives what sends a code to this address, or refuses if the server has no way to reach it. */
export function codeSenderFor(context: Context, { kind, address }: SignInAddress, language: keyof typeof wording) {
  const courier = couriersOf(context)[kind]
  if (!courier) throw new ApiError(400, 'channel_unavailable', unavailable[kind])

  return (code: string) =>
    courier.send({ to: address, ...wording[language](code)[kind] }).catch(err => {
      context.log.error({ err, channel: kind }, 'a sign-in code was not delivered')
      throw err instanceof RecipientRefusedError
        ? new ApiError(422, 'delivery_failed', 'The mail server refused this address.')
        : new ApiError(503, 'delivery_failed', 'The code could not be sent. Try again shortly.')
    })
}
