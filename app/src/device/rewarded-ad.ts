/** `receipt` is the ad network's proof, which the server checks before it grants the run. */
export type AdOutcome = { status: 'completed'; receipt: string } | { status: 'skipped' };

export interface RewardedAd {
  show(ticketId: string): Promise<AdOutcome>;
}
