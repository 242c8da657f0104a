import { Language } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useSettings } from '../account/use-me';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { LANGUAGE_NAMES } from './language-names';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { write } = useAccount();
  const current = useSettings().displayLanguage;
  return (
    <Screen>
      <Text color="inkSoft">{t('settings.languageHint')}</Text>
      <Column role="radiogroup">
        {Language.options.map((displayLanguage) => (
          <ListRow
            key={displayLanguage}
            role="radio"
            aria-checked={displayLanguage === current}
            accessibilityLanguage={displayLanguage}
            title={LANGUAGE_NAMES[displayLanguage]}
            trailing={displayLanguage === current && <Icon name="checkmark" color="accent" />}
            onPress={() => write({ kind: 'editSettings', edit: { displayLanguage } })}
          />
        ))}
      </Column>
    </Screen>
  );
}
