import type { Question } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { plainTextOf } from '../rich-text/plain-text';
import { RichText } from '../rich-text/rich-text';
import { Icon, type IconName } from '../ui/icon';
import { Column, layout } from '../ui/stack';
import { Tappable } from '../ui/tappable';
import { radius, space, useColors, type ColorName } from '../ui/theme';

type Look = 'open' | 'right' | 'wrong';

const LOOKS: Record<Look, { icon: IconName; ink: ColorName; edge: ColorName; ground: ColorName }> = {
  open: { icon: 'ellipse-outline', ink: 'outline', edge: 'rule', ground: 'sheet' },
  right: { icon: 'checkmark-circle', ink: 'right', edge: 'right', ground: 'rightWash' },
  wrong: { icon: 'close-circle', ink: 'wrong', edge: 'wrong', ground: 'wrongWash' },
};

interface OptionsProps {
  question: Question;
  chosen: string | null;
  onChoose(option: string): void;
}

export function Options({ question, chosen, onChoose }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function lookOf(option: string, index: number): Look {
    if (chosen !== null && index === question.correctIndex) return 'right';
    return option === chosen ? 'wrong' : 'open';
  }

  return (
    <Column role="radiogroup" gap="sm">
      {question.options.map((option, index) => {
        const look = lookOf(option, index);
        const { icon, ink, edge, ground } = LOOKS[look];
        return (
          <Tappable
            key={option}
            role="radio"
            label={
              look === 'open' ? plainTextOf(option) : `${plainTextOf(option)}, ${t(`quiz.grades.${look}`)}`
            }
            aria-checked={option === chosen}
            disabled={chosen !== null}
            onPress={() => onChoose(option)}
            style={[
              layout.row,
              styles.option,
              { borderColor: colors[edge], backgroundColor: colors[ground] },
            ]}
          >
            <Icon name={icon} color={ink} />
            <Column fill>
              <RichText markdown={option} />
            </Column>
          </Tappable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { gap: space.md, minHeight: 56, padding: space.md, borderWidth: 1.5, borderRadius: radius.md },
});
