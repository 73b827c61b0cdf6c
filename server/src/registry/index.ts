export { lettersImporter } from './letters-importer'
export {
  type BatchLookup,
  currentLetters,
  findBarcodeRows,
  findBarcodesAddedBy,
  fillBatchRows,
  loadLetters,
} from './queries'
export { registryImporter } from './registry-importer'
