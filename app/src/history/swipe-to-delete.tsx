import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../ui/icon';
import { layout } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.paper }}
      renderRightActions={(_progress, _drag, swipeable) => (
        // Not spoken: a screen reader offers the row's own Delete action.
        <View aria-hidden>
          <Tappable
            label={t('common.delete')}
            onPress={() => {
              swipeable.close();
              onDelete();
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
      {children}
    </Swipeable>
  );
}
