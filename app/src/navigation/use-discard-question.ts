import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ui/use-confirm';
import { useStack } from './routes';

/** Asks before going back from a screen that holds unsent work. Submitting replaces the screen, unasked. */
export function useDiscardQuestion(hasUnsentWork: boolean): void {
  const { t } = useTranslation();
  const navigation = useStack();
  const confirm = useConfirm();
  const question = {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
  };

  usePreventRemove(hasUnsentWork, async ({ data: { action } }) => {
    if (action.type === 'REPLACE' || (await confirm(question))) navigation.dispatch(action);
  });
}
