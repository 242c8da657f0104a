import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui/sheet';

/** For a book or page that another device deleted while it was open here. */
export function BookGone(): ReactElement {
  const { t } = useTranslation();
  return <Sheet icon="close" title={t('run.gone')} message={t('run.goneHint')} />;
}
