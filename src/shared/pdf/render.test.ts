import { PDFDocument } from 'pdf-lib'
import { Image } from 'react-native'
import { readFileRes } from 'react-native-fs'
import { renderPdf } from './render'

jest.mock('react-native-fs', () => ({
  readFileRes: jest.fn(async (_name, encoding) =>
    require('fs').readFileSync('node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf', encoding),
  ),
}))

// As an Android release resolves it.
beforeEach(() => void jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'roboto' }))

async function tableOf(...names: string[]) {
  const lostCharactersNote = jest.fn(String)
  const bytes = await renderPdf({
    language: 'ru',
    maker: 'Склянка',
    title: 'Отчёт',
    runningTitle: '',
    footer: '',
    pageLabel: String,
    lostCharactersNote,
    blocks: [
      {
        kind: 'table',
        title: 'Журнал',
        columns: [{ title: 'Лекарство', share: 30 }],
        rows: names.map(name => [[name]]),
      },
    ],
  })
  return { pdf: await PDFDocument.load(bytes), notesLoss: lostCharactersNote.mock.calls.length > 0 }
}

it('sets Cyrillic from an Android resource, without what Hermes lacks', async () => {
  const { pdf } = await tableOf('Зелёнка')
  expect(globalThis.TextDecoder).toBeUndefined()
  expect(readFileRes).toHaveBeenCalledWith('roboto.ttf', 'base64')
  expect([pdf.getTitle(), pdf.getPageCount()]).toEqual(['Отчёт', 1])
})

it.each([
  ['Ёё №5 ½ µg β ® ₽ Әә', false],
  ['5\u202f㎎\tи\u0306\u200b\nод', false],
  ['💊', true],
  ['漢方 दवा دواء', true],
])('says whether %j lost a character', async (name, hasLost) => {
  expect((await tableOf(name)).notesLoss).toBe(hasLost)
})

it('runs a row that is taller than a page over several', async () => {
  const { pdf } = await tableOf('ацетилсалициловая кислота '.repeat(150))
  expect(pdf.getPageCount()).toBe(3)
})
