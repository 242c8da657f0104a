import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/use-device';
import { Icon } from './icon';
import { layout, Row } from './stack';
import { Text } from './text';
import { space, useColors } from './theme';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (useIsOnline()) return null;
  return (
    <Row
      gap="sm"
      style={{ backgroundColor: colors.well, paddingHorizontal: space.lg, paddingVertical: space.sm }}
    >
      <Icon name="cloud-offline-outline" size={18} color="inkSoft" />
      <Text variant="small" color="inkSoft" style={layout.fill}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}
