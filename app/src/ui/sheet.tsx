import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { space } from './theme';

/** The content of a native sheet: a message, its actions, and Close for those who cannot swipe it away. */
export function Sheet({ children, ...message }: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={{ padding: space.lg, paddingBottom }}>
      <EmptyState {...message}>
        {children}
        <Button kind="plain" label={t('common.close')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollView>
  );
}
