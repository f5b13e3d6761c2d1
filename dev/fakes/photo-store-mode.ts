export const PHOTO_STORE_MODES = ['succeed', 'delay', 'unreachable', 'refuse'] as const;

export type PhotoStoreMode = (typeof PHOTO_STORE_MODES)[number];
