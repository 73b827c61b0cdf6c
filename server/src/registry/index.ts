export { lettersImporter } from './letters-importer'
export {
  type BatchLookup,
  currentLetters,
  findBarcodeRows,
  findBarcodesAddedBy,
  findBatchRows,
  loadLetters,
} from './queries'
export { registryImporter } from './registry-importer'
