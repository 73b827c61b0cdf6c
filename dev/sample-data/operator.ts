import { resolve } from 'node:path'

/** The server's settings for an invented operator. */
export const OPERATOR = {
  OPERATOR_NAME: 'ООО «Пример»',
  OPERATOR_CONTACT: 'privacy@sklyanka.example',
  OPERATOR_POLICY_FILE: resolve('dev/sample-data/policy.txt'),
}
