export interface AdVerifier {
  /** Whether the ad network confirms that this learner watched an ad to its end for this ticket. */
  wasCompleted(claim: { userId: string; ticketId: string; receipt: string }): Promise<boolean>;
}
