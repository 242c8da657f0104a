import type { FollowUp } from '@homework/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RichText } from '../rich-text/rich-text';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { radius, space, useColors } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';

/** One question and its answer. */
export const Turn = memo(function Turn({ followUp }: { followUp: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isPending = followUp.status === 'pending';
  const [isNew] = useState(isPending);
  const progress = isPending ? t('followUps.writing') : t('followUps.answered');
  useAnnouncement(isNew ? progress : null);

  return (
    <Column gap="md">
      <View style={[styles.question, { backgroundColor: colors.accentWash }]}>
        <Text>{followUp.question}</Text>
      </View>
      <RichText markdown={followUp.answerMarkdown} streaming={isPending} />
      {isPending && (
        <Row gap="sm">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="small" color="inkSoft">
            {progress}
          </Text>
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomRightRadius: radius.sm,
  },
});
