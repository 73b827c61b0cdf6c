import { perContext } from '../context'
import { createSmsCourier } from './sms-gateway'
import { createSmtpCourier } from './smtp'

export { RecipientRefusedError } from './courier'

/** A courier is absent when the settings do not name its service. */
export const couriersOf = perContext(({ settings: { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL } }) => ({
  email: SMTP_URL ? createSmtpCourier(SMTP_URL, MAIL_FROM) : undefined,
  phone: SMS_GATEWAY_URL ? createSmsCourier(SMS_GATEWAY_URL) : undefined,
}))
