import { type PersonEntry, useEveryone } from '@/entities/person'
import { chooseRinging } from '@/features/reminders'
import { setSimpleMode } from '@/features/simple-mode'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { ActionSheet, confirm, MenuRow, trySaving, useSheet } from '@/shared/ui'

export function SimpleModeRow() {
  const t = useT()
  const household = useHousehold()
  const people = useEveryone()
  const sheet = useSheet()
  const [first, second] = people

  async function enterFor({ id: personId }: PersonEntry) {
    const effect = t(household.canEdit ? 'simple.enter.message' : 'simple.enter.viewer')
    // One paragraph: under large text, a gap at the fold would hide that the way out follows.
    const message = `${effect} ${t('simple.leave.how')}`
    if (!(await confirm({ title: t('simple.enter.question'), message, confirmLabel: t('simple.enter.confirm') })))
      return
    await trySaving(async () => {
      if (household.membership) await chooseRinging(household, personId, true)
      await setSimpleMode(household.account, { householdId: household.id, personId })
      navigate('Home')
    })
  }

  return (
    <>
      <MenuRow
        icon='glasses'
        title={t('simple.title')}
        hint={t('simple.hint')}
        onPress={first && !second ? () => enterFor(first) : sheet.open}
      />
      <ActionSheet
        title={t('simple.enter.whose')}
        actions={people.map(person => ({
          icon: 'account-outline',
          label: person.label,
          onPress: () => enterFor(person),
        }))}
        {...sheet.props}
      />
    </>
  )
}
