import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemKindOf } from '../api/api-problem';
import { Notice } from './notice';

/** Says what went wrong with a call and what to do next. It draws nothing without an error. */
export function ProblemNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Notice tone="wrong" message={t(`problems.${problemKindOf(error)}`)} />;
}
