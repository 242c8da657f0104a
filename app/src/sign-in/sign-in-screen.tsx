import { closestLanguage, type Session } from '@homework/core';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createSend } from '../api/http';
import { SignInApi } from '../api/sign-in-api';
import { useDevice } from '../device/use-device';
import { i18n } from '../i18n/i18n';
import { Icon } from '../ui/icon';
import { NotebookPicture } from '../ui/notebook-picture';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

interface SignInScreenProps {
  hasExpired: boolean;
  onSignedIn(session: Session): Promise<void>;
}

export function SignInScreen({ hasExpired, onSignedIn }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const { server, locale } = useDevice();
  const [api] = useState(() => new SignInApi(createSend(server)));
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  useLayoutEffect(() => void i18n.changeLanguage(closestLanguage(locale.languageTags())), [locale]);

  return (
    <SafeAreaView edges={['top']} style={layout.fill}>
      <Screen>
        <Column gap="sm" style={{ paddingTop: space.xxl }}>
          <NotebookPicture icon="bulb" />
          <Text role="heading" variant="display" centered>
            Homework Explanation
          </Text>
          <Text color="inkSoft" centered>
            {t('signIn.promise')}
          </Text>
        </Column>

        {hasExpired && <Notice message={t('signIn.expired')} />}

        {isCodeSent ? (
          <CodeStep
            api={api}
            email={email}
            onSignedIn={onSignedIn}
            onCancel={() => setStep({ email, isCodeSent: false })}
          />
        ) : (
          <EmailStep
            api={api}
            initialEmail={email}
            onSent={(to) => setStep({ email: to, isCodeSent: true })}
          />
        )}

        <Column gap="xs">
          <Row gap="xs">
            <Icon name="lock-closed-outline" size={16} />
            <Text role="heading" variant="smallLabel" style={layout.fill}>
              {t('signIn.storedTitle')}
            </Text>
          </Row>
          <Text variant="small" color="inkSoft">
            {t('signIn.stored')}
          </Text>
        </Column>
      </Screen>
    </SafeAreaView>
  );
}
