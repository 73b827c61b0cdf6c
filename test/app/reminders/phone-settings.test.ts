import { toInstant } from '@sklyanka/core'
import { FakeAndroid, FakeIphone, type FakePhone } from '../../fakes/notifee'
import { momentAt } from '../../support/schedule-samples'
import { Owner, PHONES } from './owner'

const PACK = { gtin: '04600000000012', batch: 'A123' }
const RECALL = { ...PACK, verdict: 'recalled', products: [], cautions: [] }

describe.each(PHONES)('medicine names on %s', (_, Model) => {
  it.each([undefined, 'hidden'] as const)('are in no notification while the choice is %s', async choice => {
    const owner = await Owner.of<FakePhone>(Model)
    await owner.does(app => app.chooseMedicineNames(choice))
    const course = { times: ['08:00', '20:00'], note: 'Testolin after food', endDate: '2027-02-10' }
    await owner.schedules(course, { ...PACK, counted: 4, expiry: '2027-02-08' })
    await owner.waitsUntil('08:00')
    await owner.presses('Taken')
    await owner.does(app => app.rememberVerdicts(app.household.account, [RECALL], toInstant(Date.now())))
    await owner.does(app => app.showNotice({ id: 'stored', title: 'Testolin', body: 'Testolin', screen: 'Home' }))
    await owner.closesApp()
    await owner.waitsUntil('2027-02-10 21:00')

    expect(owner.phone.rings.filter(({ title, body }) => (title + body).includes('Testolin'))).toEqual([])
    expect(owner.notices.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Low stock', 'Expiring on 8 February', 'Expired on 8 February']),
    )
    expect(owner.reminders.at(-1)?.body).toMatch(/^Batch recalled\. Ask your doctor/)
  })

  it('follow a change of mind in what is already armed', async () => {
    const owner = await Owner.of<FakePhone>(Model)
    await owner.schedules()
    await owner.does(app => app.chooseMedicineNames('hidden'))
    expect(JSON.stringify([...owner.phone.pending.values()])).not.toContain('Testolin')
    const armed = owner.phone.triggersCreated
    await owner.getsBackgroundRun()
    expect(owner.phone.triggersCreated).toBe(armed)

    await owner.does(app => app.chooseMedicineNames('shown'))
    await owner.closesApp()
    await owner.waitsUntil('2027-01-08 08:00')
    expect(owner.reminders.map(({ body }) => body.split(' ')[0])).toEqual(['Testolin', 'Testolin'])
  })
})

it('an iOS repeat that names no medicine still gives its course’s last day', async () => {
  const owner = await Owner.of(FakeIphone)
  await owner.does(app => app.chooseMedicineNames('hidden'))
  await owner.schedules({ endDate: '2027-06-07' })
  await owner.waitsUntil('08:00')
  expect(owner.reminders[0]?.body).toMatch(/^Last day of a course: 7 June 2027\n/)
})

describe('Android', () => {
  it('gives a dose as the phone’s next alarm, and never a notice', async () => {
    const owner = await Owner.of(FakeAndroid)
    await owner.schedules({ times: ['20:00'] }, { expiry: '2027-02-06' })
    expect(owner.phone.nextAlarmClockAt).toBe(momentAt('2027-01-07 20:00').now)
    await owner.waitsUntil('12:00')
    expect(owner.notices.map(owner.timeOf)).toEqual(['2027-01-07 10:00'])
  })

  it('says that Do Not Disturb would silence doses, and leads to the switch that lets them through', async () => {
    const owner = await Owner.of(FakeAndroid)
    const { notifier } = owner.app
    owner.phone.isDoNotDisturbOn = true
    expect(await notifier.permission()).toMatchObject({ doNotDisturb: false })
    await owner.schedules()
    await owner.waitsUntil('12:00')

    await notifier.openSettings('doNotDisturb')
    owner.phone.channels.get(owner.phone.settingsOpened[0]!)!.bypassDnd = true
    expect(await notifier.permission()).toMatchObject({ doNotDisturb: true })
    await owner.waitsUntil('2027-01-08 12:00')
    expect(owner.reminderTimes).toEqual(['2027-01-08 08:00'])
  })

  it('has an autostart guide for every maker but Google, whether or not the library knows its screens', async () => {
    const owner = await Owner.of(FakeAndroid)
    const makers = {
      Xiaomi: 'xiaomi',
      POCO: 'xiaomi',
      realme: 'oppo',
      'TECNO MOBILE LIMITED': 'transsion',
      INFINIX: 'transsion',
      HONOR: 'huawei',
      samsung: 'samsung',
      vivo: 'vivo',
      OUKITEL: 'other',
      Google: undefined,
    }
    for (const [manufacturer, maker] of Object.entries(makers)) {
      owner.phone.manufacturer = manufacturer
      expect([manufacturer, (await owner.app.notifier.permission()).maker]).toEqual([manufacturer, maker])
    }
  })
})

it('iOS has no autostart guide and no Do Not Disturb step', async () => {
  const owner = await Owner.of(FakeIphone)
  expect(await owner.app.notifier.permission()).toMatchObject({ maker: undefined, doNotDisturb: true })
})
