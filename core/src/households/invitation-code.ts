/** Digits, since they are dictated over the phone and typed on either keyboard. */
export const INVITATION_CODE_GROUPS = 3
export const INVITATION_GROUP_LENGTH = 5

const RUN_OF_DIGITS = /\d(?:[^\S\n]*[-‐–—.]?[^\S\n]*\d)*/g

/** Finds the code in what was typed, pasted with its message, or scanned. */
export const readInvitationCode = (text: string): string | undefined =>
  text
    .match(RUN_OF_DIGITS)
    ?.map(run => run.replace(/\D/g, ''))
    .find(digits => digits.length === INVITATION_CODE_GROUPS * INVITATION_GROUP_LENGTH)

export const printedInvitationCode = (code: string): string =>
  code.replace(new RegExp(`\\d{${INVITATION_GROUP_LENGTH}}(?=\\d)`, 'g'), '$& ')

export const invitationQrText = (code: string): string => `SKLYANKA:${code}`

/** Undefined for any other code, such as a pack's. */
export function readInvitationQr(text: string): string | undefined {
  const code = readInvitationCode(text)
  return code && invitationQrText(code) === text ? code : undefined
}
