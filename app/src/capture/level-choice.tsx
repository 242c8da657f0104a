import { Level } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../ui/choice';

export function LevelChoice(props: {
  label: string;
  value: Level;
  onChange(level: Level): void;
}): ReactElement {
  const { t } = useTranslation();
  const options = Level.options.map((value) => ({ value, label: t(`levels.${value}`) }));
  return <Choice options={options} hint={t(`levelHints.${props.value}`)} {...props} />;
}
