import type { Locator, Page } from '@playwright/test'
import sharp from 'sharp'
import { plainPicture } from '../../support/pictures'
import type { Phone } from './phone'
import { expect } from './test'

const COLOURS = ['red', 'lime', 'blue'] as const
export type Colour = (typeof COLOURS)[number]

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })

export const pictureOf = (colour: Colour) => plainPicture(1800, 2400, colour).jpeg().toBuffer()

/** Presses a button that opens the gallery or the document picker, and chooses these files there. */
export async function pickFiles(opener: Locator, contents: (Buffer | Promise<Buffer>)[]) {
  const files = (await Promise.all(contents)).map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }))
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()])
  await chooser.setFiles(files)
}

export async function addFromGallery(page: Page, contents: (Buffer | Promise<Buffer>)[], slot = 'Add a photo') {
  await button(page, slot).click()
  await pickFiles(page.getByRole('dialog').getByRole('button', { name: 'Choose from gallery' }), contents)
  await expect(page.getByRole('dialog')).toBeHidden()
}

/** Judges by what is really drawn in the middle of the element. */
export async function expectColour(element: Locator, colour: Colour) {
  async function colourShown() {
    const { data, info } = await sharp(await element.screenshot())
      .resize(9, 9, { fit: 'fill' })
      .raw()
      .toBuffer({ resolveWithObject: true })
    return COLOURS.filter((_, channel) => data[40 * info.channels + channel]! > 128).join()
  }
  await expect.poll(colourShown).toBe(colour)
}

/** Ends on the grid. */
export async function addPrescription({ page, go }: Phone, title: string, colours: Colour[]) {
  await go('PrescriptionEdit')
  await addFromGallery(page, colours.map(pictureOf))
  await page.getByLabel('Title', { exact: true }).fill(title)
  await button(page, 'Save').click()
  await expect(button(page, new RegExp(title))).toBeVisible()
}

/** The paths on the preview's disk. */
export const filesOn = ({ page }: Phone) =>
  page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)))
    const disk = await resultOf(globalThis.indexedDB.open('sklyanka-files'))
    return resultOf(disk.transaction('files').objectStore('files').getAllKeys())
  })

export const setFreeSpace = ({ page }: Phone, bytes: number) =>
  page.evaluate(quota => void (navigator.storage.estimate = async () => ({ quota, usage: 0 })), bytes)
