export type Tier = 'free' | 'premium';

export interface TierLimits {
  runsPerDay: number;
  adRunsPerDay: number;
  photos: number;
  typedCharacters: number;
  followUps: number;
  books: number;
  pagesPerBook: number;
  highPrecision: boolean;
}

/** Every limit that depends on the plan. The server enforces this table and the screens show it. */
export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    runsPerDay: 5,
    adRunsPerDay: 3,
    photos: 1,
    typedCharacters: 300,
    followUps: 3,
    books: 2,
    pagesPerBook: 20,
    highPrecision: false,
  },
  premium: {
    runsPerDay: 200,
    adRunsPerDay: 0,
    photos: 3,
    typedCharacters: 1000,
    followUps: 20,
    books: Infinity,
    pagesPerBook: Infinity,
    highPrecision: true,
  },
};

export function limitsFor(isPremium: boolean): TierLimits {
  return isPremium ? TIER_LIMITS.premium : TIER_LIMITS.free;
}

/** Lengths in characters that are the same on every plan. */
export const TEXT_LIMITS = {
  editedText: 12_000,
  explanationTitle: 80,
  followUpQuestion: 500,
  quizAnswer: 500,
  bookTitle: 60,
  search: 100,
} as const;

export const PHOTO_LIMITS = { longSidePixels: 2048, bytes: 5 * 1024 * 1024 } as const;

/** Photos from which fewer characters were read count as unreadable. */
export const MIN_READABLE_CHARACTERS = 10;

// Below this width, a phone screenshot's letters shrink to under about 12 pixels.
const MIN_SHORT_SIDE_PIXELS = 360;

/** Whether fitting the image to the size limit would blur its text, as with a long screenshot. */
export function needsCrop({ width, height }: { width: number; height: number }): boolean {
  const scale = PHOTO_LIMITS.longSidePixels / Math.max(width, height);
  // A strip cut from one camera photo is narrow too, but shrinks by half at most.
  return scale < 0.5 && Math.min(width, height) * scale < MIN_SHORT_SIDE_PIXELS;
}
