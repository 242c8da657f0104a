import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../ui/icon';
import { layout } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';
import type { HistoryItem } from './history-items';
import { HistoryRow } from './history-row';
import { useDeleteExplanation } from './use-delete-explanation';

/** A History row that uncovers Delete when swiped. */
export function SwipeableRow({ item }: { item: HistoryItem }): ReactElement {
  const deleteExplanation = useDeleteExplanation();
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.paper }}
      renderRightActions={(_progress, _drag, swipeable) => (
        // Not spoken: a screen reader offers the row's own Delete action.
        <View aria-hidden>
          <Tappable
            label={t('common.delete')}
            onPress={() => {
              swipeable.close();
              void deleteExplanation(item.id);
            }}
            style={[
              layout.fill,
              layout.center,
              { backgroundColor: colors.wrongWash, paddingHorizontal: space.lg },
            ]}
          >
            <Icon name="trash-outline" color="wrong" />
            <Text variant="smallLabel" color="wrong">
              {t('common.delete')}
            </Text>
          </Tappable>
        </View>
      )}
    >
      {/* A tap on a row that is swiped open closes it, and must not open its explanation too. */}
      <HistoryRow item={item} disabled={isOpen} />
    </Swipeable>
  );
}
