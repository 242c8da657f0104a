import { TIER_LIMITS } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../ui/icon';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const { premium } = TIER_LIMITS;
  const benefits: [IconName, string][] = [
    ['infinite-outline', t('premium.benefits.runs', { limit: premium.runsPerDay })],
    ['diamond-outline', t('premium.benefits.highPrecision')],
    [
      'images-outline',
      t('premium.benefits.input', { photos: premium.photos, characters: premium.typedCharacters }),
    ],
    ['chatbubbles-outline', t('premium.benefits.followUps', { limit: premium.followUps })],
    ['library-outline', t('premium.benefits.books')],
  ];
  return (
    <Column gap="md">
      {benefits.map(([icon, benefit]) => (
        <Row key={icon} gap="md">
          <Icon name={icon} color="accent" />
          <Text style={layout.fill}>{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
