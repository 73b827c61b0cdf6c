import { z } from 'zod'
import { textSchema } from '../records/fields'
import { clockTimeSchema, HOUR_MS } from '../time'

export const MAX_MEMBERS = 20
/** For one account, its own included. */
export const MAX_HOUSEHOLDS = 10
export const MAX_OPEN_INVITATIONS = 20
/** For one account, in all its households. */
export const MAX_CARE_ALERTS = 10
export const MAX_PEOPLE_RUNG_FOR = 100
export const MAX_HOUSEHOLD_NAME_LENGTH = 60
export const INVITATION_LIFE_MS = 48 * HOUR_MS
/** Shorter than the minute after which proxies and iOS give up on a silent request. */
export const LONGEST_WAIT_MS = 45_000

export const roleSchema = z.enum(['owner', 'editor', 'viewer'])
export type Role = z.infer<typeof roleSchema>
export const invitedRoleSchema = roleSchema.exclude(['owner'])
export type InvitedRole = z.infer<typeof invitedRoleSchema>

const personKeySchema = textSchema(128).describe("A person's id, or empty for the household's founder")
const householdNameSchema = textSchema(MAX_HOUSEHOLD_NAME_LENGTH).trim().min(1)
const requestIdSchema = textSchema(64).optional().describe('Random. With the same one, the request can be repeated')

export const careAlertSchema = z.object({
  personId: personKeySchema,
  delayMinutes: z.int().min(5).max(360),
  quietHours: z.object({ from: clockTimeSchema, until: clockTimeSchema }).optional(),
})
export type CareAlert = z.infer<typeof careAlertSchema>

export const phoneReportSchema = z.object({
  zone: textSchema(64),
  ringsFor: z.array(personKeySchema).max(MAX_PEOPLE_RUNG_FOR),
})
export type PhoneReport = z.infer<typeof phoneReportSchema>

const memberSchema = z.object({
  userId: z.string(),
  role: roleSchema,
  personId: personKeySchema,
  zone: z.string().optional(),
  ringsFor: z.array(z.string()).describe("The people whose reminders ring on any of this member's phones"),
  alerts: z.array(careAlertSchema),
})
export type Member = z.infer<typeof memberSchema>

/** A household as one of its members sees it. `role` and `personId` are that member's. */
export const membershipSchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  role: roleSchema,
  personId: personKeySchema,
  founderName: z.string().optional(),
  members: z.array(memberSchema),
  openInvitations: z.int(),
})
export type Membership = z.infer<typeof membershipSchema>
export type Roster = Omit<Membership, 'role' | 'personId'>

const departureSchema = z.enum(['left', 'removed', 'erased'])
export type Departure = z.infer<typeof departureSchema>

/** With no `departure`, the server knows of no such membership, as after a restore from an older backup. */
export const notMemberReplySchema = z.object({
  error: z.object({ code: z.literal('not_a_member'), departure: departureSchema.optional() }),
})

export const householdChangeSchema = z.object({ name: householdNameSchema })
export const newHouseholdSchema = z.object({
  name: householdNameSchema.optional(),
  requestId: requestIdSchema,
  personId: personKeySchema.optional().describe('Who the caller was in a lost household that this one replaces'),
})
export type NewHousehold = z.infer<typeof newHouseholdSchema>

export const invitationRequestSchema = z.object({
  role: invitedRoleSchema,
  personId: personKeySchema.optional().describe('The person with no login who is invited. Otherwise one is added'),
})
export type InvitationRequest = z.infer<typeof invitationRequestSchema>
export const invitationSchema = z.object({ code: z.string(), expiresAt: z.string() })
export type Invitation = z.infer<typeof invitationSchema>

export const invitationCodeSchema = z.object({ code: z.string().max(1000) })
export const invitationPreviewSchema = z.object({
  householdName: z.string().optional(),
  inviterName: z.string().optional(),
  personName: z.string().optional().describe('The person whom the caller would become'),
  role: invitedRoleSchema,
})
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>

export const acceptanceSchema = invitationCodeSchema.extend({
  name: textSchema(100).trim().optional().describe('For the person who is added. Otherwise the display name'),
  requestId: requestIdSchema,
})
export type Acceptance = z.infer<typeof acceptanceSchema>

export const changesSchema = z.object({
  cursor: z.string(),
  versions: z.record(z.string(), z.string()).describe("By household. A sync's reply says which one it has reached"),
})
export type Changes = z.infer<typeof changesSchema>
