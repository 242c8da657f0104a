import { countCharacters, type TierLimits } from '@homework/core';
import { Refusal } from '../refusal';

interface Capture {
  imageCount: number;
  highPrecision: boolean;
  typedText?: string;
}

export function requireWithinPlan(
  { imageCount, highPrecision, typedText = '' }: Capture,
  limits: TierLimits,
): void {
  if (countCharacters(typedText) > limits.typedCharacters) {
    throw new Refusal('text_too_long', `Your plan allows ${limits.typedCharacters} typed characters.`);
  }
  if (imageCount > limits.photos) {
    throw new Refusal('too_many_photos', `Too many photos: your plan allows ${limits.photos} at once.`);
  }
  if (highPrecision && !limits.highPrecision) {
    throw new Refusal('premium_required', 'High-Precision needs premium.');
  }
}
