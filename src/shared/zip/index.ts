export { DamagedZipError, NotZipError, openZip, type ZipEntry } from './read'
export { startZip } from './write'
