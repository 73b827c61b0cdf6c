import type { Page } from '@playwright/test'

/** Runs in the page, so it can use nothing from outside itself. */
function inspect() {
  const { document, getComputedStyle, innerWidth, NodeFilter } = globalThis
  const SMALLEST_TARGET = 44
  const TARGETS =
    'button, a, textarea, input:not([role=switch]), [role=button], [role=radio], [role=checkbox], [role=tab]'
  const rawText = /(^|\s)[a-z][a-zA-Z]+\.[a-zA-Z]{2}|{{|undefined|NaN|\[object/
  const app = document.body
  const flaws = new Set<string>()

  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]')
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement))
  const overflows = ({ left, right }: DOMRect, element: Element) =>
    (left < -1 || right > innerWidth + 1) && !scrollsSideways(element)

  for (const target of [...app.querySelectorAll(TARGETS)].filter(isShown)) {
    const name = target.ariaLabel ?? target.textContent
    const box = target.getBoundingClientRect()
    if (Math.round(Math.min(box.width, box.height)) < SMALLEST_TARGET)
      flaws.add(`small target: ${name}, ${Math.round(box.width)} by ${Math.round(box.height)}`)
    if (overflows(box, target)) flaws.add(`off the side: ${name}`)
  }

  const nodes = document.createTreeWalker(app, NodeFilter.SHOW_TEXT)
  for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
    const [text, element] = [node.textContent!, node.parentElement!]
    if (!isShown(element)) continue
    if (rawText.test(text)) flaws.add(`untranslated: ${text}`)
    if (overflows(element.getBoundingClientRect(), element)) flaws.add(`off the side: ${text}`)
    for (const { 0: word, index } of text.matchAll(/[\p{L}\d]{2,}/gu)) {
      const range = document.createRange()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) flaws.add(`broken word: ${word}`)
    }
  }
  for (const { ariaLabel } of app.querySelectorAll('[aria-label]'))
    if (rawText.test(ariaLabel!)) flaws.add(`untranslated: ${ariaLabel}`)
  return [...flaws]
}

/** What can be measured of a finished screen: its targets, its edges and its words. */
export const findFlaws = (page: Page) => page.evaluate(inspect)
