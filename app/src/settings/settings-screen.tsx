import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useSettings } from '../account/use-me';
import { LevelChoice } from '../capture/level-choice';
import type { ScreenProps } from '../navigation/routes';
import { usePlanStatus } from '../premium/use-plan-status';
import { useRestore } from '../premium/use-restore';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { AccountSettings } from './account-settings';
import { LANGUAGE_NAMES } from './language-names';
import { ReminderSettings } from './reminder-settings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { write } = useAccount();
  const settings = useSettings();
  const plan = usePlanStatus();
  const restore = useRestore();

  return (
    <Screen>
      <Section title={t('settings.learning')}>
        <ListRow
          title={t('settings.language')}
          detail={LANGUAGE_NAMES[settings.displayLanguage]}
          onPress={() => navigation.navigate('Language')}
        />
        <LevelChoice
          label={t('settings.defaultLevel')}
          value={settings.defaultLevel}
          onChange={(defaultLevel) => write({ kind: 'editSettings', edit: { defaultLevel } })}
        />
        <ReminderSettings />
      </Section>

      <Section title={t('settings.subscription')}>
        <Card>
          <Column>
            <Text variant="label">{plan.name}</Text>
            <Text variant="small" color="inkSoft">
              {plan.detail}
            </Text>
          </Column>
          <Row wrap gap="sm">
            <Button
              kind="secondary"
              label={t('settings.manage')}
              onPress={() => navigation.navigate('Paywall')}
              style={layout.share}
            />
            <Button
              kind="secondary"
              label={t('premium.restore')}
              busy={restore.isPending}
              onPress={restore.mutate}
              style={layout.share}
            />
          </Row>
        </Card>
      </Section>

      <AccountSettings />
    </Screen>
  );
}
