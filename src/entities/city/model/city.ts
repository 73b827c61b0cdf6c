import { CITIES } from '@sklyanka/core'
import { logFailure } from '@/shared/events'
import { currentLanguage, t } from '@/shared/i18n'
import { type AccountService, getUser, onUserChange, updateProfile, useUser } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'

/** The city last set on this phone. A guest has only this one. */
const usePhoneCity = createPersistedStore<{ city?: string; isLocated?: boolean }>('city', {})

export const getCity = () => getUser()?.city ?? usePhoneCity.getState().city

export function useCity() {
  const phone = usePhoneCity()
  const city = useUser()?.city ?? phone.city
  return { city, isLocated: !!phone.isLocated && city === phone.city }
}

/** A city that came with the account may have been chosen by hand on another phone, so it counts as chosen. */
export function isCityChosenByHand() {
  const { city, isLocated } = usePhoneCity.getState()
  return !!getCity() && !(isLocated && city === getCity())
}

export async function setCity(city: string, { isLocated }: { isLocated: boolean }) {
  await usePhoneCity.save({ city, isLocated })
  if (getUser()?.city !== city) await updateProfile({ city })
}

export const chooseCity = (city: string) => setCity(city, { isLocated: false })

export function cityName(code: string): string {
  const city = CITIES.find(known => known.code === code)
  return city?.[currentLanguage() === 'ru' ? 'name' : 'nameEn'] ?? t('pharmacy.city.other')
}

function giveAccountThePhonesCity() {
  const [user, { city }] = [getUser(), usePhoneCity.getState()]
  if (user && !user.city && city) updateProfile({ city }).catch(logFailure)
}

export const cityKeeping: AccountService = {
  start() {
    giveAccountThePhonesCity()
    return [onUserChange(giveAccountThePhonesCity)]
  },
  leave: () => usePhoneCity.save({ city: undefined, isLocated: undefined }),
}
