import type { Scenes } from '../scene'

/** The `shared` chapter gives an open invitation this code. */
export const INVITATION_CODE = '123451234512345'

const enterCode = (type: string) => [{ type, into: 'sharing.join.code' }, 'common.continue']

export const sharingScenes: Scenes = {
  'sharing-alone': { screen: 'Sharing' },
  'sharing-invite': { screen: 'Invite' },
  'sharing-new': { screen: 'NewHousehold' },
  'sharing-join-wrong': { screen: 'JoinHousehold', steps: enterCode('00000 00000 00000') },
  'sharing-join-offline': { screen: 'JoinHousehold', network: 'offline', steps: enterCode(INVITATION_CODE) },

  'sharing-owner': { chapter: 'shared', screen: 'Sharing' },
  'sharing-member': { chapter: 'shared', screen: 'Sharing', steps: [/^Мама/] },
  'sharing-alert': { chapter: 'shared', screen: 'CareAlert', params: { personId: 'mother' } },
  'sharing-home': { chapter: 'shared', screen: 'Home' },
  'sharing-code': { chapter: 'shared', screen: 'Invite', steps: ['sharing.invite.newcomer', 'sharing.invite.make'] },
  'sharing-join': { chapter: 'shared', screen: 'JoinHousehold', steps: enterCode(INVITATION_CODE) },

  'sharing-bring': { chapter: 'member', screen: 'BringRecords' },

  'sharing-viewer': { chapter: 'viewer', screen: 'Sharing' },
  'sharing-viewer-today': { chapter: 'viewer', screen: 'Today' },
  'sharing-viewer-item': { chapter: 'viewer', screen: 'ItemEdit', params: { itemId: 'pack' } },
}
