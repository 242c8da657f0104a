import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useConfirm } from '../ui/use-confirm';

/** Asks first, and resolves with whether it was deleted. */
export function useDeleteExplanation(): (explanationId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { runs } = useAccount();
  const confirm = useConfirm();
  const question = {
    title: t('history.deleteTitle'),
    message: t('history.deleteMessage'),
    confirmLabel: t('common.delete'),
  };

  return async (explanationId) => {
    if (!(await confirm(question))) return false;
    await runs.delete(explanationId);
    return true;
  };
}
