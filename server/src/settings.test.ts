import { readSettings } from './settings'

describe('readSettings', () => {
  it('listens on loopback and trusts no proxy by default, and takes a blank setting for an absent one', () => {
    expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: 0,
    })
  })

  it.each([
    ['true', 1],
    ['false', 0],
    ['2', 2],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('reads TRUST_PROXY=%s', (TRUST_PROXY, trusted) => {
    expect(readSettings({ TRUST_PROXY }).TRUST_PROXY).toEqual(trusted)
  })

  it.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ RATE_LIMIT_PER_MINUTE: '-1' }, 'RATE_LIMIT_PER_MINUTE'],
    [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY'],
    [{ DATABASE_URL: 'mysql://root:hunter2@db.example' }, 'DATABASE_URL'],
    [{ SMS_GATEWAY_URL: 'gateway.example/hunter2' }, 'SMS_GATEWAY_URL'],
    [{ SMS_COUNTRIES: 'RU,Russia' }, 'SMS_COUNTRIES'],
    [{ SMS_GATEWAY_SUCCESS: '(' }, 'SMS_GATEWAY_SUCCESS'],
    [{ MAIL_FROM: 'Sklyanka' }, 'MAIL_FROM'],
  ])('refuses %j by name, without repeating the value', (environment, name) => {
    expect(() => readSettings(environment)).toThrow(new RegExp(`${name}: (?!.*hunter2)`))
  })
})
