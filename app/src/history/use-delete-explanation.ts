import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useConfirm } from '../ui/use-confirm';

/** Asks first, and resolves with whether it was deleted. */
export function useDeleteExplanation(): (explanationId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { runs, write } = useAccount();
  const confirm = useConfirm();
  const question = {
    title: t('history.deleteTitle'),
    message: t('history.deleteMessage'),
    confirmLabel: t('common.delete'),
  };

  return async (explanationId) => {
    if (!(await confirm(question))) return false;
    // Its submit may still be on the way, and only a cancel stops one that has not arrived.
    if (runs.unsent().some((run) => run.id === explanationId)) await runs.cancel(explanationId);
    await write({ kind: 'deleteExplanation', explanationId });
    await runs.forget(explanationId);
    return true;
  };
}
