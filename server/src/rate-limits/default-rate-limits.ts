/** Uses in an hour. Each sits well above real use, and is there to stop a runaway script. */
export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: 10,
  // A whole school may sit behind one router.
  codesPerNetwork: 5000,
  signInsPerNetwork: 10_000,
  // Refunded runs count too, so cancelling is no source of free work.
  freeRuns: 60,
  premiumRuns: 600,
  freeEarlyReadings: 60,
  premiumEarlyReadings: 900,
  uploads: 1500,
  followUps: 600,
  quizzes: 300,
  gradings: 2000,
  events: 2000,
  // Marks, books, pages, ad tickets and early cancels. An outbox may hold weeks of them.
  smallRecords: 50_000,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
