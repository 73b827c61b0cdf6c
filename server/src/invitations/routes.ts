import {
  acceptanceSchema,
  invitationCodeSchema,
  invitationPreviewSchema,
  invitationRequestSchema,
  invitationSchema,
  membershipSchema,
} from '@sklyanka/core'
import type { Request } from 'express'
import { type Login, signedIn } from '../accounts'
import { accessOf, householdParamsSchema } from '../households'
import { defineRoute } from '../http'
import { languageOf, networkOf } from '../http/read-request'
import { acceptInvitation, type Invitee, previewInvitation } from './accept'
import { invite, withdrawInvitations } from './codes'

const ofHousehold = { path: '/households/:id/invitations', access: signedIn, params: householdParamsSchema }

const refusals = {
  400: '`invalid_invitation`, alike for a wrong, used or expired code',
  409: '`already_member`, `too_many_members` or `too_many_households`',
  429: 'Too many wrong codes',
}

const inviteeOf = ({ userId }: Login, request: Request): Invitee => ({
  userId,
  network: networkOf(request),
  language: languageOf(request),
})

export const invitationRoutes = [
  defineRoute({
    ...ofHousehold,
    method: 'post',
    summary: 'Make a code by which one person can join within 48 hours. For the owner',
    body: invitationRequestSchema,
    reply: invitationSchema,
    refusals: { 409: '`too_many_members`, `too_many_invitations` or `person_unavailable`' },
    handle: ({ context, caller, params, body }) =>
      invite(context, accessOf(caller, { household: params.id }, 'owner'), body),
  }),
  defineRoute({
    ...ofHousehold,
    method: 'delete',
    summary: 'Withdraw every open invitation. For the owner',
    handle: ({ context, caller, params }) =>
      withdrawInvitations(context, accessOf(caller, { household: params.id }, 'owner')),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/preview',
    summary: 'Who invites, where to and in what role. The code stays unused',
    access: signedIn,
    body: invitationCodeSchema,
    reply: invitationPreviewSchema,
    refusals,
    handle: ({ context, caller, request, body }) => previewInvitation(context, inviteeOf(caller, request), body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/accept',
    summary: 'Join a household. Its members see everything in it, and nothing outside it',
    access: signedIn,
    body: acceptanceSchema,
    reply: membershipSchema,
    refusals,
    handle: ({ context, caller, request, body }) => acceptInvitation(context, inviteeOf(caller, request), body),
  }),
]
