export const VIDEO_ROLES = ['reference', 'mine'] as const;

export type VideoRole = (typeof VIDEO_ROLES)[number];
