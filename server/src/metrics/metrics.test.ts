import { startSmsGateway } from '../../../test/support/loopback'
import { startTestServer } from '../../../test/support/server'
import { imports } from '../imports/tables'

it("gives requests, failed deliveries and the datasets' ages, on their own port only", async () => {
  const gateway = await startSmsGateway(response => response.writeHead(500).end())
  const server = await startTestServer({ METRICS_PORT: '0', SMS_GATEWAY_URL: gateway.url })
  onTestFinished(server.stop)
  await server.cli(
    'import',
    'registry',
    await server.writeFile('registry.csv', 'gtin,batch,status,statusDate\n4600000000012,A1,recalled,2024-03-01'),
  )
  await server.db.update(imports).set({ importedAt: new Date('2024-03-02') })
  server.clock.set('2024-03-03')
  await server.guest.post('/auth/code', { address: '+79161234567' })
  await server.guest.get('/checks?gtin=4600000000012&batch=A1')

  expect((await server.guest.get('/metrics')).status).toBe(404)
  expect(server.metricsUrl).toMatch(/^http:\/\/127\.0\.0\.1:/)
  const text = await (await fetch(`${server.metricsUrl}/metrics`)).text()
  expect(text).not.toMatch(/4600000000012|79161234567/)
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'sklyanka_healthy 1',
      'sklyanka_failed_jobs_total{name="vacuum"} 0',
      'sklyanka_dataset_age_seconds{kind="registry"} 86400',
      'sklyanka_dataset_newest_row_age_seconds{kind="registry"} 172800',
      'sklyanka_deliveries_total{channel="phone",outcome="failed"} 1',
      'sklyanka_deliveries_total{channel="email",outcome="failed"} 0',
      'sklyanka_request_duration_seconds_count{route="GET /checks",status="200"} 1',
    ]),
  )
})
