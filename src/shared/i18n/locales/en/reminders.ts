export const reminders = {
  channels: { doses: 'Dose reminders', notices: 'Recalls, stock and orders' },
  actions: { taken: 'Taken', snooze: 'Snooze 10 min' },
  hiddenPreview: 'Medicine reminder',
}
