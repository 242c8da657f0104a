import type { AdVerifier } from '../../server/src/ads/ad-verifier';

/** Takes the word of the dev app's stand-in ad. */
export const trustingAdVerifier: AdVerifier = {
  wasCompleted: async ({ receipt }) => receipt === 'completed',
};
