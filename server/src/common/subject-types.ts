/** What a ranking or a search lists. */
export const SUBJECT_TYPES = ['dish', 'chef'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];
