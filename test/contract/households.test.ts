import { INVITATION_LIFE_MS, printedInvitationCode } from '@sklyanka/core'
import { joinHousehold } from '../support/households'
import { outcomeOf } from '../support/http-client'
import { photoForm, smallJpeg } from '../support/pictures'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../support/record-samples'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { type ContractClient, describeContract } from './backends'

describeContract('households', backend => {
  async function family(role: 'editor' | 'viewer' = 'editor') {
    const [anna, boris] = [await backend.signIn(), await backend.signIn()]
    await anna.put('/me', { displayName: 'Anna' })
    const { id } = (await anna.post('/households', { name: 'Home' })).body
    const { personId } = await joinHousehold(anna, id, boris, { role, name: 'Boris' })
    const at = (path: string) => `${path}?household=${id}`
    const put = (client: ContractClient, kind: string, ...items: object[]) => client.put(at(`/${kind}`), { items })
    const list = async (client: ContractClient, kind: string) => (await client.get(at(`/${kind}`))).body.items
    await put(anna, 'cabinet', sampleItem())
    await put(anna, 'schedules', sampleSchedule())
    const memberPath = ({ user }: typeof anna) => `/households/${id}/members/${user.id}`
    return { anna, boris, id, personId, at, put, list, memberPath }
  }

  it('gives every account a household of one, of which a sync says nothing', async () => {
    const { user, ...client } = await backend.signIn()
    expect((await client.get('/households')).body.items).toMatchObject([{ id: user.id, role: 'owner', personId: '' }])
    const { body } = await client.post('/sync', { phone: { zone: 'Europe/Moscow', ringsFor: [''] } })
    expect([body.membership, body.joinedIds, body.version]).toEqual([undefined, undefined, undefined])
  })

  it("tells one person's second phone that there is something to wait for", async () => {
    const first = await backend.signIn()
    const second = await backend.signIn(first.user.authId)
    const phone = { zone: 'Europe/Moscow', ringsFor: [''] }
    await first.post('/sync', { phone })
    const { version, membership } = (await second.post('/sync', { phone })).body
    expect((await first.get('/changes')).body.versions).toEqual({ [first.user.id]: version })
    expect(membership).toBeUndefined()
  })

  it('shows members all of the household and nothing outside it', async () => {
    const { anna, boris, id, personId, at, list } = await family()
    await anna.put('/cabinet', { items: [sampleItem({ id: 'private' })] })
    expect(await list(boris, 'cabinet')).toMatchObject([{ id: 'pack' }])
    expect(await list(anna, 'people')).toMatchObject([{ id: personId, name: 'Boris' }])
    expect((await boris.get('/cabinet')).body.items).toEqual([])
    expect((await boris.get('/households')).body.items).toMatchObject([
      { id: boris.user.id, role: 'owner' },
      { id, name: 'Home', role: 'editor', founderName: 'Anna' },
    ])
    expect((await boris.post('/sync', {})).body.joinedIds).toEqual([id])

    await boris.post(at('/sync'), { phone: { zone: 'Asia/Omsk', ringsFor: [personId] } })
    expect((await anna.post(at('/sync'), {})).body.membership.members).toEqual([
      { userId: anna.user.id, role: 'owner', personId: '', ringsFor: [], alerts: [] },
      { userId: boris.user.id, role: 'editor', personId, zone: 'Asia/Omsk', ringsFor: [personId], alerts: [] },
    ])
    await boris.post('/auth/sign-out')
    expect((await anna.post(at('/sync'), {})).body.membership.members[1].ringsFor).toEqual([])
  })

  it('lets an invited person look first, and then become the person who was set up for them', async () => {
    const { anna, id, put } = await family()
    await put(anna, 'people', { ...SAMPLE_RECORDS.people, id: 'mum', name: 'Mum' })
    const { code } = (await anna.post(`/households/${id}/invitations`, { role: 'viewer', personId: 'mum' })).body
    const mum = await backend.signIn()
    const pasted = { code: `Your code: ${printedInvitationCode(code)}\n48 hours`, requestId: 'one' }
    expect((await mum.post('/invitations/preview', pasted)).body).toEqual({
      householdName: 'Home',
      inviterName: 'Anna',
      personName: 'Mum',
      role: 'viewer',
    })
    const accept = () => mum.post('/invitations/accept', pasted)
    for (const { body } of [await accept(), await accept()])
      expect(body).toMatchObject({ id, personId: 'mum', role: 'viewer' })
    await anna.delete(`/households/${id}/members/${mum.user.id}`)
    expect(outcomeOf(await accept())).toBe('400 invalid_invitation')
  })

  it('answers a wrong, used, withdrawn or expired invitation alike', async () => {
    const { anna, boris, id } = await family()
    const invite = async () => (await anna.post(`/households/${id}/invitations`, { role: 'editor' })).body.code
    const accept = async (code: string) => (await backend.signIn()).post('/invitations/accept', { code })
    const withdrawn = await invite()
    await anna.delete(`/households/${id}/invitations`)
    const [used, expired] = [await invite(), await invite()]
    expect(outcomeOf(await boris.post('/invitations/accept', { code: used }))).toBe('409 already_member')
    expect(outcomeOf(await accept(used))).toBe('ok')

    const refusals = [await accept('123451234512345'), await accept('?'), await accept(used), await accept(withdrawn)]
    backend.advanceClock(INVITATION_LIFE_MS)
    refusals.push(await accept(expired))
    expect(outcomeOf(refusals[0])).toBe('400 invalid_invitation')
    expect(new Set(refusals.map(({ body }) => JSON.stringify(body))).size).toBe(1)
  })

  it('signs a dose with the login, whatever the client claims, and keeps the giver through a correction', async () => {
    const { anna, boris, put } = await family()
    const [given] = (await put(boris, 'doses', doseTakenAt(1, { actedBy: anna.user.id }))).body.items
    expect(given.actedBy).toBe(boris.user.id)
    const [corrected] = (await put(anna, 'doses', { ...given, amount: 1, updatedAt: minutesLater(5) })).body.items
    expect([corrected.amount, corrected.actedBy, corrected.alsoTaken]).toEqual([1, boris.user.id, undefined])
    const undone = { ...corrected, status: 'pending', updatedAt: minutesLater(6) }
    expect((await put(anna, 'doses', undone)).body.items[0].actedBy).toBe(anna.user.id)
  })

  it.each([
    [1, 2],
    [2, 1],
    [1, 1],
  ])('keeps both marks when two members tick one dose, at minutes %i and %i', async (first, second) => {
    const { anna, boris, put, list } = await family()
    const ticks = [
      [anna, first],
      [boris, second],
      [anna, first],
    ] as const
    for (const [client, minute] of ticks) await put(client, 'doses', doseTakenAt(minute, { id: 'morning' }))
    const [earlier, later] = first < second ? [anna, boris] : [boris, anna]
    expect(await list(anna, 'doses')).toMatchObject([
      { actedBy: later.user.id, alsoTaken: [{ by: earlier.user.id, at: minutesLater(1) }] },
    ])
    expect(await list(anna, 'cabinet')).toMatchObject([{ remaining: 18 }])
  })

  it('keeps a given dose against the Skip of a member who had not heard of it, but not of one who had', async () => {
    const { anna, boris, put, list } = await family()
    const taken = doseTakenAt(1)
    const skippedAt = (minute: number) => ({ status: 'skipped', takenAt: undefined, updatedAt: minutesLater(minute) })
    await put(boris, 'doses', taken)
    const [kept] = (await put(anna, 'doses', { ...taken, ...skippedAt(2) })).body.items
    expect(kept).toMatchObject({ status: 'taken', actedBy: boris.user.id })
    expect((await put(anna, 'doses', { ...taken, ...skippedAt(2) })).body.items).toEqual([kept])
    expect(await list(anna, 'cabinet')).toMatchObject([{ remaining: 18 }])

    await put(anna, 'doses', { ...kept, ...skippedAt(3) })
    expect(await list(boris, 'doses')).toMatchObject([{ status: 'skipped', actedBy: anna.user.id }])
    expect(await list(anna, 'cabinet')).toMatchObject([{ remaining: 20 }])
  })

  it("refuses a viewer's changes one by one, and still gives the news", async () => {
    const { boris, at } = await family('viewer')
    const { body } = await boris.post(at('/sync'), { changes: { doses: [doseTakenAt(1)] } })
    expect(body.refused).toMatchObject([{ kind: 'doses', id: 'dose-1', reason: 'read_only' }])
    expect(Object.keys(body.news).sort()).toEqual(['cabinet', 'people', 'schedules'])
  })

  it('keeps the person of a member from being deleted', async () => {
    const { anna, personId, put } = await family()
    const { body } = await put(anna, 'people', { id: personId, deletedAt: minutesLater(1) })
    expect(body.error.refused).toMatchObject([{ id: personId, reason: 'is_member' }])
  })

  it("applies nothing of a removed member's, and says why", async () => {
    const { anna, boris, at, list, memberPath } = await family()
    await anna.delete(memberPath(boris))
    const { body } = await boris.post(at('/sync'), { changes: { doses: [doseTakenAt(1)] } })
    expect(body.error).toMatchObject({ code: 'not_a_member', departure: 'removed' })
    expect(await list(anna, 'doses')).toEqual([])
    expect((await boris.post('/sync', {})).body.joinedIds).toBeUndefined()
  })

  it('lets the owner leave only after handing over, and never their own household', async () => {
    const { anna, boris, id, memberPath } = await family('viewer')
    expect(outcomeOf(await anna.delete(memberPath(anna)))).toBe('409 owner_stays')
    expect(outcomeOf(await anna.delete(`/households/${id}`))).toBe('409 has_members')
    await anna.put(memberPath(boris), { role: 'owner' })
    expect(outcomeOf(await anna.delete(memberPath(anna)))).toBe('ok')
    expect((await boris.get('/households')).body.items[1]).toMatchObject({ role: 'owner', founderName: 'Anna' })
    expect(outcomeOf(await boris.delete(`/households/${id}`))).toBe('ok')

    const own = `/households/${anna.user.id}`
    await joinHousehold(anna, anna.user.id, boris)
    expect(outcomeOf(await anna.put(`${own}/members/${boris.user.id}`, { role: 'owner' }))).toBe('409 own_household')
    expect(outcomeOf(await anna.delete(`${own}/members/${anna.user.id}`))).toBe('409 own_household')
  })

  it.each([
    ['founder', 'is in it'],
    ['member', 'is in it'],
    ['founder', 'has left'],
    ['member', 'has left'],
    ['member', 'was removed'],
  ])('erases the records of a deleted %s who %s, and leaves the stock as it stood', async (who, state) => {
    const { anna, boris, personId, at, put, list, memberPath } = await family()
    await put(anna, 'schedules', sampleSchedule({ id: 'his', personId }))
    await put(boris, 'doses', doseTakenAt(1))
    await put(anna, 'doses', doseTakenAt(2, { scheduleId: 'his', amount: 3 }))
    for (const paper of [{ id: 'hers' }, { id: 'his', personId }]) {
      await put(anna, 'prescriptions', { ...SAMPLE_RECORDS.prescriptions, ...paper })
      await anna.post(at(`/prescriptions/${paper.id}/photos`), photoForm('photo', await smallJpeg()))
    }

    const [leaving, staying] = who === 'founder' ? [anna, boris] : [boris, anna]
    if (state !== 'is in it') {
      if (who === 'founder') await anna.put(memberPath(boris), { role: 'owner' })
      await (state === 'has left' ? leaving : staying).delete(memberPath(leaving))
    }
    await leaving.delete('/me')
    const [plan, dose, paper] = who === 'founder' ? ['his', 'dose-2', 'his'] : ['plan', 'dose-1', 'hers']
    expect(await list(staying, 'schedules')).toMatchObject([{ id: plan }])
    expect(await list(staying, 'doses')).toMatchObject([{ id: dose }])
    expect(await list(staying, 'prescriptions')).toMatchObject([{ id: paper }])
    expect(await list(staying, 'photos')).toMatchObject([{ recordId: paper }])
    expect(await list(staying, 'cabinet')).toMatchObject([{ remaining: 15 }])
    const { body } = await staying.post(at('/sync'), {})
    expect(body.membership).toMatchObject({ role: 'owner', members: [{ userId: staying.user.id }] })
    const traces = `"${leaving.user.id}"|${who === 'founder' ? 'Anna' : 'Boris'}`
    expect(JSON.stringify([body, await list(staying, 'doses')])).not.toMatch(new RegExp(traces))
  })

  it("keeps a former member's person whom another login has been since", async () => {
    const { anna, boris, id, personId, put, list, memberPath } = await family()
    await put(boris, 'doses', doseTakenAt(1, { personId }))
    await boris.delete(memberPath(boris))
    const newLogin = await backend.signIn()
    await joinHousehold(anna, id, newLogin, { personId })
    await newLogin.delete(memberPath(newLogin))
    await boris.delete('/me')
    expect(await list(anna, 'people')).toMatchObject([{ id: personId }])
    expect((await list(anna, 'doses')).map(({ actedBy }) => actedBy)).toEqual([undefined])
  })

  it('erases each person that a deleted account has been', async () => {
    const { anna, boris, id, list, memberPath } = await family()
    await boris.delete(memberPath(boris))
    await joinHousehold(anna, id, boris)
    await boris.delete('/me')
    expect(await list(anna, 'people')).toEqual([])
  })

  it('erases a household that is left with viewers only', async () => {
    const { anna, boris, at } = await family('viewer')
    await anna.delete('/me')
    expect((await boris.get(at('/cabinet'))).body.error).toMatchObject({ code: 'not_a_member', departure: 'erased' })
  })
})
