import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteExplanation } from '../history/use-delete-explanation';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';

export function DeleteButton({ explanationId }: { explanationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const deleteExplanation = useDeleteExplanation();

  async function deleteAndLeave(): Promise<void> {
    if (await deleteExplanation(explanationId)) navigation.goBack();
  }

  return <Button kind="danger" icon="trash-outline" label={t('result.delete')} onPress={deleteAndLeave} />;
}
