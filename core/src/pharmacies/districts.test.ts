import { searchDistricts } from './districts'

const districts = [
  ['Южное Озёрное', 'Северный', 'САО'],
  ['Северное Озёрное', 'Южный', 'ЮАО'],
  ['Озёрки-Луговое', 'Северный', 'САО'],
].map(([name = '', okrug = '', okrugAbbr = '']) => ({ id: name, name, okrug, okrugAbbr, lat: 0, lon: 0 }))

it.each([
  ['', ['Озёрки-Луговое', 'Северное Озёрное', 'Южное Озёрное']],
  ['ОЗЕРНОЕ', ['Северное Озёрное', 'Южное Озёрное']],
  ['южн', ['Южное Озёрное', 'Северное Озёрное']],
  ['г. Москва, район Луговое', ['Озёрки-Луговое']],
  ['юао', ['Северное Озёрное']],
  ['зерн', []],
])('finds districts for %j', (query, names) => {
  expect(searchDistricts(districts, query).map(({ name }) => name)).toEqual(names)
})
