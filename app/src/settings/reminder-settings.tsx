import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAccount } from '../account/use-account';
import { useSettings } from '../account/use-me';
import { useDevice } from '../device/use-device';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Column, layout, Row } from '../ui/stack';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';

const FIRST_TIME = '18:00';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { write } = useAccount();
  const { reminders, TimePicker } = useDevice();
  const { reminderTime } = useSettings();
  const [isDenied, setIsDenied] = useState(false);

  const setTime = (time: string | null): void =>
    void write({ kind: 'editSettings', edit: { reminderTime: time } });

  async function turnOn(): Promise<void> {
    const isAllowed = await reminders.askPermission();
    setIsDenied(!isAllowed);
    if (isAllowed) setTime(FIRST_TIME);
  }

  return (
    <Column gap="md">
      <SwitchRow
        title={t('settings.reminders')}
        detail={t('settings.remindersHint')}
        isOn={reminderTime !== null}
        onChange={(isOn) => (isOn ? void turnOn() : setTime(null))}
      />
      {reminderTime !== null && (
        <Row gap="md">
          <Text style={layout.fill}>{t('settings.reminderTime')}</Text>
          <TimePicker label={t('settings.reminderTime')} time={reminderTime} onChange={setTime} />
        </Row>
      )}
      {isDenied && (
        <Notice tone="wrong" message={t('settings.notificationsDenied')}>
          <Button kind="plain" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Column>
  );
}
