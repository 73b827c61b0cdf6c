import { countryOfPhone, DAY_MS, type SignInAddress } from '@sklyanka/core'
import { perContext, type Context } from '../context'
import { metricsOf } from '../metrics/metrics'
import { defineQuota } from '../quotas'
import { RecipientRefusedError, UnconfirmedError, type Message } from './courier'
import type { DeliveryOutcome } from './outcomes'
import { createSmsCourier } from './sms-gateway'
import { createSmtpCourier } from './smtp'

class DailyTotalError extends Error {}

const smsTotal = defineQuota({
  name: 'sms a day',
  limit: settings => settings.SMS_PER_DAY,
  windowMs: DAY_MS,
  refusal: () => new DailyTotalError('SMS_PER_DAY is used up'),
})

const couriersOf = perContext(({ settings }) => {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, SMS_GATEWAY_SUCCESS } = settings
  const timeoutMs = settings.DELIVERY_TIMEOUT_SECONDS * 1000
  return {
    email: SMTP_URL ? createSmtpCourier({ url: SMTP_URL, from: MAIL_FROM, timeoutMs }) : undefined,
    phone: SMS_GATEWAY_URL
      ? createSmsCourier({ url: SMS_GATEWAY_URL, success: SMS_GATEWAY_SUCCESS, timeoutMs })
      : undefined,
  }
})

function outcomeOf(error: unknown): DeliveryOutcome {
  if (error instanceof UnconfirmedError) return 'unconfirmed'
  if (error instanceof RecipientRefusedError) return 'no_such_address'
  return error instanceof DailyTotalError ? 'over_daily_total' : 'failed'
}

/**
 * Gives what sends to this address, or why the settings allow nothing to. Every outcome is counted and logged.
 * Each purpose has a daily total of its own, or anyone could silence the carers' alerts by asking for codes.
 */
export function senderTo(context: Context, { kind: channel, address }: SignInAddress, purpose: 'codes' | 'alerts') {
  const courier = couriersOf(context)[channel]
  if (!courier) return 'channel_unavailable'
  if (channel === 'phone' && !context.settings.SMS_COUNTRIES.includes(countryOfPhone(address) ?? ''))
    return 'country_not_served'
  const total = channel === 'phone' ? smsTotal : undefined

  return async (message: Omit<Message, 'to'>) => {
    let outcome: DeliveryOutcome = 'sent'
    try {
      await total?.spend(context, purpose)
      await courier.send({ ...message, to: address }).catch(async error => {
        if (!(error instanceof UnconfirmedError)) await total?.refund(context, purpose)
        throw error
      })
    } catch (err) {
      outcome = outcomeOf(err)
      context.log[outcome === 'no_such_address' ? 'warn' : 'error']({ err, channel, outcome }, 'delivery failed')
    }
    metricsOf(context).deliveries.inc({ channel, outcome })
    return outcome
  }
}
