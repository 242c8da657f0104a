import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/stack';

export function StudyActions({ explanationId }: { explanationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <Row wrap gap="sm">
      <Button
        kind="secondary"
        icon="chatbubble-outline"
        label={t('result.askFollowUp')}
        onPress={() => navigation.navigate('FollowUps', { explanationId })}
        style={layout.share}
      />
      <Button
        icon="school-outline"
        label={t('quiz.title')}
        onPress={() => navigation.navigate('Quiz', { explanationId })}
        style={layout.share}
      />
    </Row>
  );
}
