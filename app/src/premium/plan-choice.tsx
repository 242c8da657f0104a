import { annualSavingPercent, type Offer, type Plan } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { Badge } from '../ui/badge';
import { useSheetStyle } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, layout, Row } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';

interface PlanChoiceProps {
  offers: Offer[];
  chosen: Plan;
  onChoose(plan: Plan): void;
}

export function PlanChoice({ offers, chosen, onChoose }: PlanChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cardStyle = [useSheetStyle(), layout.row, { gap: space.md, padding: space.md, borderWidth: 2 }];
  const chosenStyle = { borderColor: useColors().accent };
  const monthly = offers.find((offer) => offer.plan === 'monthly');

  return (
    <Column role="radiogroup" gap="sm">
      {offers.map(({ plan, price, currency }) => {
        const name = t(`premium.plans.${plan}`);
        const cost = t(`premium.prices.${plan}`, { price: format.money(price, currency) });
        const percent = plan === 'annual' && monthly ? annualSavingPercent(monthly.price, price) : 0;
        const saving = percent > 0 ? t('premium.saving', { percent }) : null;
        return (
          <Tappable
            key={plan}
            role="radio"
            aria-checked={plan === chosen}
            label={[name, cost, saving].filter(Boolean).join(', ')}
            onPress={() => onChoose(plan)}
            style={[cardStyle, plan === chosen && chosenStyle]}
          >
            <Icon name={plan === chosen ? 'radio-button-on' : 'radio-button-off'} color="accent" />
            <Column fill>
              <Row wrap gap="xs" style={layout.spread}>
                <Text variant="heading">{name}</Text>
                {saving && <Badge label={saving} />}
              </Row>
              <Text color="inkSoft">{cost}</Text>
            </Column>
          </Tappable>
        );
      })}
    </Column>
  );
}
