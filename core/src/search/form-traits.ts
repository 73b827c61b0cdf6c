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

/** Give the name with the form: some catalogues say "ретард" in the name alone. */
export const isSlowRelease = (nameAndForm: string) => SLOW_RELEASE.test(nameAndForm)
