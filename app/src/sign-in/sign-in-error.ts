import type { TFunction } from 'i18next';
import { problemKindOf } from '../api/api-problem';

export function signInError(t: TFunction, error: Error | null): string | null {
  if (!error) return null;
  const kind = problemKindOf(error);
  return kind === 'no_answer' || kind === 'unexpected' ? t('signIn.unreachable') : t(`problems.${kind}`);
}
