import { useTranslation } from 'react-i18next';
import type { Message } from '../device/dialogs';
import { useDevice } from '../device/use-device';

/** Asks before something that cannot be undone. */
export function useConfirm(): (question: Message & { confirmLabel: string }) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return (question) => dialogs.confirm({ ...question, cancelLabel: t('common.cancel'), destructive: true });
}
