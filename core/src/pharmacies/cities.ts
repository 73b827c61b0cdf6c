import type { City } from './schema'

export const MOSCOW = 'moscow'
/** The city of someone who lives in none of `CITIES`. */
export const OTHER_CITY = 'other'

export const canReserveIn = (city: string | null | undefined): boolean => city === MOSCOW

const city = (code: string, name: string, nameEn: string, lat: number, lon: number): City => ({
  code,
  name,
  nameEn,
  lat,
  lon,
  canReserve: canReserveIn(code),
})

/** Russia's cities of a million people or more, with their centres. */
export const CITIES: readonly City[] = [
  city(MOSCOW, 'Москва', 'Moscow', 55.756, 37.617),
  city('saint-petersburg', 'Санкт-Петербург', 'Saint Petersburg', 59.939, 30.316),
  city('novosibirsk', 'Новосибирск', 'Novosibirsk', 55.03, 82.92),
  city('yekaterinburg', 'Екатеринбург', 'Yekaterinburg', 56.838, 60.597),
  city('kazan', 'Казань', 'Kazan', 55.796, 49.106),
  city('nizhny-novgorod', 'Нижний Новгород', 'Nizhny Novgorod', 56.327, 44.006),
  city('krasnoyarsk', 'Красноярск', 'Krasnoyarsk', 56.011, 92.853),
  city('chelyabinsk', 'Челябинск', 'Chelyabinsk', 55.16, 61.403),
  city('samara', 'Самара', 'Samara', 53.196, 50.1),
  city('ufa', 'Уфа', 'Ufa', 54.735, 55.959),
  city('rostov-on-don', 'Ростов-на-Дону', 'Rostov-on-Don', 47.222, 39.72),
  city('krasnodar', 'Краснодар', 'Krasnodar', 45.035, 38.975),
  city('omsk', 'Омск', 'Omsk', 54.989, 73.368),
  city('voronezh', 'Воронеж', 'Voronezh', 51.661, 39.2),
  city('perm', 'Пермь', 'Perm', 58.01, 56.229),
  city('volgograd', 'Волгоград', 'Volgograd', 48.707, 44.517),
]
