import { type DosageForm, readDosageForm } from '../products'

const ROUTES = Object.entries({
  swallowed: /внутрь|перорал/i,
  eye: /глазн/i,
  ear: /ушн/i,
  nose: /назальн/i,
  inhaled: /ингаляц/i,
  rectal: /ректальн/i,
  vaginal: /вагинальн/i,
  surface: /наружн|местн|трансдермал/i,
})
const SWALLOWED_FORM = /^(таб|капс|драже|сироп)/i
const SLOW_RELEASE =
  /пролонг|высвобожд|ретард|(^|[\s-])(лонг|хроно|депо|уно|зок|ср|мв|мр|од|хл|хр|цр|[scmex]r|xl)(?!\p{L})/iu

/** The ways of giving a medicine that its form's wording states. A bare "капли" states none. */
export function dosingRoutesOf(formName: string): string[] {
  const stated = ROUTES.flatMap(([route, wording]) => (wording.test(formName) ? route : []))
  return stated.length === 0 && SWALLOWED_FORM.test(formName) ? ['swallowed'] : stated
}

const USUAL_ROUTES: Partial<Record<DosageForm, string>> = {
  tablet: 'swallowed',
  capsule: 'swallowed',
  ointment: 'surface',
}
const USUALLY_SWALLOWED = /^(гранулы|настойка|эликсир|сбор|трава|листья|цветки|плоды|кор[на])/i

/** The routes that the wording states, or else the usual one for the form. Too loose for offering one pack in place of another. */
export function likelyRoutesOf(formName = '', form = readDosageForm(formName)): string[] {
  if (form === 'injection') return ['injected']
  const stated = dosingRoutesOf(formName)
  const usual = USUALLY_SWALLOWED.test(formName) ? 'swallowed' : USUAL_ROUTES[form]
  return stated.length === 0 && usual ? [usual] : stated
}

/** Give the name with the form: some catalogues say "ретард" in the name alone. */
export const isSlowRelease = (nameAndForm: string) => SLOW_RELEASE.test(nameAndForm)
