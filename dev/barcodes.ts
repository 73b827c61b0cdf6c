import bwip from 'bwip-js/node'

export interface Barcode {
  kind: 'ean13' | 'datamatrix' | 'qrcode'
  text: string
}

interface Pack {
  gtin: string
  batch: string
  expiry?: string
}

export const SERIAL = '5Kq8ZtR3mB7xW'
const SIGNATURE = 'dGhpcyBpcyBhIHNhbXBsZSwgbm90IGEgcmVhbCBvbmU='

const dataMatrix = (gtin: string, fields: string[]): Barcode => ({
  kind: 'datamatrix',
  text: [`01${gtin.padStart(14, '0')}21${SERIAL}`, ...fields].map(field => `^FNC1${field}`).join(''),
})

export const ean13Of = ({ gtin }: Pick<Pack, 'gtin'>): Barcode => ({ kind: 'ean13', text: gtin.slice(-13) })

/** Today's Russian marking: a serial and a signature, with no batch. */
export const markingCodeOf = ({ gtin }: Pick<Pack, 'gtin'>) => dataMatrix(gtin, ['91EE10', `92${SIGNATURE}`])

/** A DataMatrix that holds the batch and the expiry. */
export const batchCodeOf = ({ gtin, batch, expiry }: Pack) =>
  dataMatrix(gtin, [`${expiry ? `17${expiry.slice(2).replaceAll('-', '')}` : ''}10${batch}`])

export const drawBarcode = ({ kind, text }: Barcode): Promise<Buffer> =>
  bwip.toBuffer({
    bcid: kind,
    text,
    scale: 3,
    padding: 10,
    backgroundcolor: 'FFFFFF',
    ...(kind === 'ean13' ? { includetext: true, height: 20 } : { parsefnc: true }),
  })
