import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { startServerOn } from '../../../test/support/server'
import { createTestDatabase } from '../../../test/support/test-database'

it("serves the operator's name, contact and policy, and does not start with a policy that it cannot read", async () => {
  const { folder, environment, remove } = await createTestDatabase()
  onTestFinished(remove)
  const [name, contact, policy] = ['ООО «Ясень»', 'privacy@example.org', join(folder, 'policy.txt')]
  const start = () =>
    startServerOn({ ...environment, OPERATOR_NAME: name, OPERATOR_CONTACT: contact, OPERATOR_POLICY_FILE: policy })

  await writeFile(policy, Buffer.from('\xc9\xee\xe4', 'latin1'))
  await expect(start()).rejects.toThrow(/OPERATOR_POLICY_FILE.*UTF-8/)

  await writeFile(policy, '\ufeff1. Цели\r\n\r\n2. <Сроки>\r\n')
  const { guest, stop } = await start()
  onTestFinished(stop)
  expect((await guest.get('/operator')).body).toEqual({ name, contact, policy: '1. Цели\n\n2. <Сроки>' })
  expect(`${(await guest.get('/privacy')).bytes}`).toContain('<p>1. Цели</p><p>2. &lt;Сроки&gt;</p>')
})
