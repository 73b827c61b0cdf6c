import type { Command } from 'commander'
import { and, count, eq, max } from 'drizzle-orm'
import { CommandError, type RunTask } from '../cli'
import { inTransaction, type DatabasePool } from '../database'
import { withdrawOffers } from '../offers/stock'
import { offerFeeds } from '../offers/tables'
import { pharmacies } from '../pharmacies/tables'
import { issuePartnerKey, partnerIdOf } from './keys'
import { partners } from './tables'

function checkedName(typed: string) {
  const name = typed.trim()
  if (!/^\P{Cc}{1,200}$/u.test(name)) throw new CommandError("A partner's name is one line of 1 to 200 characters.")
  return name
}

async function describePartners(db: DatabasePool) {
  const rows = await db
    .select({
      name: partners.name,
      keyHash: partners.keyHash,
      listed: count(pharmacies.id),
      fedAt: max(offerFeeds.fedAt),
    })
    .from(partners)
    .leftJoin(pharmacies, and(eq(pharmacies.partnerId, partners.id), pharmacies.listed))
    .leftJoin(offerFeeds, eq(offerFeeds.pharmacyId, pharmacies.id))
    .groupBy(partners.id)
    .orderBy(partners.name)
  return rows.map(({ name, keyHash, listed, fedAt }) =>
    [
      name,
      keyHash ? 'active' : 'revoked',
      `pharmacies: ${listed}`,
      `last feed: ${fedAt?.toISOString() ?? 'none'}`,
    ].join('\t'),
  )
}

const revokePartner = (db: DatabasePool, name: string) =>
  inTransaction(db, async tx => {
    const partnerId = await partnerIdOf(tx, name)
    await tx.update(partners).set({ keyHash: null }).where(eq(partners.id, partnerId))
    await withdrawOffers(tx, eq(pharmacies.partnerId, partnerId))
  })

export function addPartnerCommands(program: Command, run: RunTask) {
  const partner = program.command('partner').description('Manage the keys of pharmacy partners')

  partner
    .command('add <name>')
    .description("Print a new partner's key, or a new key for a revoked partner")
    .action((name: string) =>
      run(async (context, terminal) => {
        const key = await issuePartnerKey(context, checkedName(name))
        terminal.warn('This key is shown once and cannot be recovered:')
        terminal.print(key)
      }),
    )

  partner
    .command('list')
    .description('List the partners')
    .action(() =>
      run(async ({ db }, terminal) =>
        terminal.print((await describePartners(db)).join('\n') || 'There are no partners.'),
      ),
    )

  partner
    .command('revoke <name>')
    .description("End a partner's key and withdraw its offers")
    .action((name: string) =>
      run(async ({ db }, terminal) => {
        await revokePartner(db, name)
        terminal.print(`The key of "${name}" is revoked, and its offers are withdrawn until its next feed.`)
      }),
    )
}
