import { CATALOGUE, firstLettersOf } from '../catalogue'
import type { Scenes } from '../scene'
import { takePastTheLimit } from '../treatment-steps'

export const diaryScenes: Scenes = {
  'diary-not-loaded': { chapter: 'notLoaded', screen: 'Diary' },
  'diary-empty': { chapter: 'newcomer', screen: 'Diary' },
  'diary-fever': { screen: 'Diary' },
  'diary-pressure-offline': { screen: 'Diary', params: { personId: 'mother' }, network: 'offline' },
  'diary-long': { chapter: 'longNames', screen: 'Diary', params: { personId: 'long' } },
  'diary-entry': { screen: 'ReadingEdit' },
  'diary-entry-errors': { screen: 'ReadingEdit', params: { type: 'pressure' }, steps: ['common.save'] },
  'diary-entry-symptom': { screen: 'ReadingEdit', params: { type: 'symptom' } },
  'diary-entry-mistyped': {
    screen: 'ReadingEdit',
    steps: [{ type: '366', into: 'diary.types.temperature' }, 'common.save'],
  },
  'diary-reminders-empty': { chapter: 'newcomer', screen: 'ReadingReminders' },
  'diary-reminders': { screen: 'ReadingReminders' },
  'diary-reminder': { screen: 'ReadingReminderEdit', params: { reminderId: 'pressure' } },
  'statistics-year': { screen: 'History', steps: ['history.views.statistics', 'history.period.year'] },
  'typed-ingredient': {
    screen: 'ItemEdit',
    steps: [{ type: firstLettersOf(CATALOGUE.packs.approved.product.inn), into: 'limits.ingredient.label' }],
  },

  limit: { screen: 'LimitEdit', params: { limitId: 'painkiller' } },
  'limit-errors': { screen: 'LimitEdit', params: { itemId: 'syrup' }, steps: ['common.save'] },
  'limit-long': { chapter: 'longNames', screen: 'LimitEdit', params: { itemId: 'long' } },
  'limit-passed': { screen: 'AsNeeded', params: { itemId: 'spare-painkiller' }, steps: ['today.asNeeded.record'] },
  'limit-passed-by-reminder': { chapter: 'longNames', screen: 'Today', steps: [takePastTheLimit] },

  'pill-box-empty': { chapter: 'newcomer', screen: 'PillBox' },
  'pill-box': { screen: 'PillBox' },
  'pill-box-troubles': { chapter: 'troubles', screen: 'PillBox', steps: [/^Мама/] },
}
