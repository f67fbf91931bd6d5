import { z } from 'zod';
import { createTextSchema, resourceIdSchema } from '../fields';
import { pageSchema, publicUserSchema } from '../social';

export const GROUP_IDS = ['0-3', '3-6', '6-12', '12-24', '24-36', '36-72'] as const;
export const groupIdSchema = z.enum(GROUP_IDS);
export type GroupId = z.infer<typeof groupIdSchema>;

/** The age in completed months at which a child is past each band. */
const BAND_END_MONTHS: Record<GroupId, number> = {
  '0-3': 3,
  '3-6': 6,
  '6-12': 12,
  '12-24': 24,
  '24-36': 36,
  '36-72': 72,
};

export function isPastBand(groupId: GroupId, ageMonths: number): boolean {
  return ageMonths >= BAND_END_MONTHS[groupId];
}

export function getGroupIdForAge(ageMonths: number): GroupId {
  return GROUP_IDS.find((groupId) => !isPastBand(groupId, ageMonths)) ?? '36-72';
}

/** `babyId` chooses whose group comes first when the user has several babies. */
export const groupQuerySchema = z.object({ babyId: resourceIdSchema.optional() });

const groupSchema = z.object({
  id: groupIdSchema,
  ageBandMonths: z.string(),
  /** The user's babies that are in this band. */
  babyNames: z.array(z.string()),
  canMentor: z.boolean(),
  /** Null unless the user has opted in as a mentor, which the app calls an experienced parent. */
  mentorIntro: z.string().nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const communityOverviewSchema = z.object({
  groups: z.array(groupSchema),
  unreadThreadCount: z.number(),
  isModerator: z.boolean(),
});
export type CommunityOverview = z.infer<typeof communityOverviewSchema>;

export const mentorProfileSchema = z.object({ intro: createTextSchema(160) });
export type MentorProfile = z.infer<typeof mentorProfileSchema>;

const mentorSchema = publicUserSchema.extend({ intro: z.string() });
export type Mentor = z.infer<typeof mentorSchema>;

export const mentorPageSchema = pageSchema.extend({ mentors: z.array(mentorSchema) });
export type MentorPage = z.infer<typeof mentorPageSchema>;
