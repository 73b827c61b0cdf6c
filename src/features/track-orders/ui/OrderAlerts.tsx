import { ReadyOrderAlerts } from './ReadyOrderAlerts'
import { RejectedOrderAlerts } from './RejectedOrderAlerts'

export function OrderAlerts() {
  return (
    <>
      <ReadyOrderAlerts />
      <RejectedOrderAlerts />
    </>
  )
}
