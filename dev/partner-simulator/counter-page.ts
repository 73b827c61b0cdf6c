import type { PartnerOrder } from '@sklyanka/core'
import { escape } from 'es-toolkit'

const styles = `
  html { color-scheme: light dark; font-family: system-ui, sans-serif; line-height: 1.4 }
  main { max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
  section { border-top: 1px solid #8886; padding-bottom: 1rem }
  input, button { font: inherit; padding: 0.5rem 0.75rem }
  [role=status] { font-weight: 700 }`

const renderForm = ({ id }: PartnerOrder) => `
  <form method="post">
    <input type="hidden" name="orderId" value="${escape(id)}" />
    <label>Pickup code <input name="pickupCode" inputmode="numeric" size="8" autocomplete="off" required /></label>
    <button>Hand over</button>
  </form>`

const renderOrder = (order: PartnerOrder) => `
  <section>
    <h2>Order ${order.number}, ${order.total.toFixed(2)} ₽</h2>
    <ul>${order.lines.map(({ name, qty }) => `<li>${escape(name)} × ${qty}</li>`).join('')}</ul>
    ${order.state === 'ready' ? renderForm(order) : '<p>Being put together. It will be ready in a moment.</p>'}
  </section>`

// The page stops reloading itself once there is a code to type.
export const renderCounter = (orders: PartnerOrder[], outcome = '') => `<!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    ${orders.some(({ state }) => state === 'ready') ? '' : '<meta http-equiv="refresh" content="5; url=." />'}
    <title>Sklyanka pharmacy counter</title>
    <style>${styles}</style>
    <main>
      <h1>Pharmacy counter</h1>
      <p>The demo's pharmacies confirm and prepare each order by themselves. To collect one, type the code that the app shows.</p>
      <p role="status">${escape(outcome)}</p>
      ${orders.map(renderOrder).join('') || '<p>No open orders. Reserve something in the app.</p>'}
      <a href=".">Look again</a>
    </main>
  </html>`
