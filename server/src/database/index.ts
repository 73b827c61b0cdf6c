export { CHUNK_LENGTH, copyRows, type CopyValue } from './copy'
export { sqlStateOf } from './failures'
export { preparedSql } from './prepared'
export type { Database, Transaction } from './types'
