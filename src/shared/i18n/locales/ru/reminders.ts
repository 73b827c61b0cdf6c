export const reminders = {
  channels: { doses: 'Напоминания о приёме', notices: 'Отзывы серий, запас и заказы' },
  actions: { taken: 'Принято', snooze: 'Отложить на 10 мин' },
  hiddenPreview: 'Напоминание о лекарстве',
}
