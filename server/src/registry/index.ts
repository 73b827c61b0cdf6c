export { lettersImporter } from './letters-importer'
export {
  type BatchLookup,
  currentLetters,
  findBarcodeRows,
  findBarcodesAddedBy,
  findWithdrawalRows,
  fillBatchRows,
  loadLetters,
} from './queries'
export { registryImporter } from './registry-importer'
