import { bindUnits, typesetRussian } from './typeset'

it.each([
  'В~аптечке и~на~даче нет лекарств',
  'Запас закончится 12~января~2027',
  'Заказ №~7: хранится до~9~мая,~13:05',
  '200~мг~· таблетки~· ООО~«Ладомед»',
  'Ваш город~— Казань',
])('binds the marked spaces of "%s" and no others', marked => {
  expect(typesetRussian(marked.replaceAll('~', ' '))).toBe(marked.replaceAll('~', '\u00a0'))
})

it('binds only a number and its unit in enlarged text', () => {
  const marked = 'Сироп 15~мг/5~мл и 2 горчичника на 3 года'
  expect(bindUnits(marked.replaceAll('~', ' '))).toBe(marked.replaceAll('~', '\u00a0'))
})

it.each([bindUnits, typesetRussian])('lets only a strength of three or more parts break, after a plus', typeset => {
  const marked = '160~мг+12,5~мг, 325~мг+10~мг+|20~мг+|50~мг'
  const plain = marked.replaceAll('~', ' ').replaceAll('|', '')
  expect(typeset(plain)).toBe(marked.replaceAll('~', '\u00a0').replaceAll('|', '\u200b'))
})
