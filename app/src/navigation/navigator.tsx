import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { BookScreen } from '../books/book-screen';
import { ExamDateScreen } from '../books/exam-date-screen';
import { NewBookScreen, RenameBookScreen } from '../books/name-book-screens';
import { ReadBookScreen } from '../books/read-book-screen';
import { SaveToBookScreen } from '../books/save-to-book-screen';
import { CaptureScreen } from '../capture/capture-screen';
import { FollowUpsScreen } from '../follow-ups/follow-ups-screen';
import { PaywallScreen } from '../premium/paywall-screen';
import { UpgradeSheet } from '../premium/upgrade-sheet';
import { QuizScreen } from '../quiz/quiz-screen';
import { QuotaSheet } from '../quota/quota-sheet';
import { EditTextScreen } from '../result/edit-text-screen';
import { ResultScreen } from '../result/result-screen';
import { SittingScreen } from '../review/sitting-screen';
import { LanguageScreen } from '../settings/language-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { radius, useColors } from '../ui/theme';
import { useTextStyle } from '../ui/use-text-style';
import type { Routes } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

const PAGE: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};

const SHEET: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [0.7, 1],
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.lg,
};

export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const { fontFamily, fontSize, fontWeight = 'normal' } = useTextStyle('heading');
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ ...PAGE, headerTitleStyle: { fontFamily, fontSize, fontWeight } }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: t('home.title') }} />
        <Stack.Screen name="Capture" component={CaptureScreen} options={{ title: t('capture.title') }} />
        <Stack.Screen name="Result" component={ResultScreen} options={{ title: t('result.title') }} />
        <Stack.Screen name="EditText" component={EditTextScreen} options={{ title: t('editText.title') }} />
        <Stack.Screen
          name="FollowUps"
          component={FollowUpsScreen}
          options={{ title: t('followUps.title') }}
        />
        <Stack.Screen name="Quiz" component={QuizScreen} options={{ title: t('quiz.title') }} />
        <Stack.Screen name="SaveToBook" component={SaveToBookScreen} options={{ title: t('books.saveTo') }} />
        <Stack.Screen name="NewBook" component={NewBookScreen} options={{ title: t('books.new') }} />
        <Stack.Screen name="Book" component={BookScreen} options={{ title: t('book.title') }} />
        <Stack.Screen name="RenameBook" component={RenameBookScreen} options={{ title: t('book.rename') }} />
        <Stack.Screen name="ExamDate" component={ExamDateScreen} options={{ title: t('exam.title') }} />
        <Stack.Screen name="ReadBook" component={ReadBookScreen} options={{ title: t('book.title') }} />
        <Stack.Screen name="Sitting" component={SittingScreen} options={{ title: t('review.title') }} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
        <Stack.Screen
          name="Language"
          component={LanguageScreen}
          options={{ title: t('settings.language') }}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: t('premium.name') }} />
        <Stack.Screen name="Quota" component={QuotaSheet} options={SHEET} />
        <Stack.Screen name="Upgrade" component={UpgradeSheet} options={SHEET} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, paper, ink, rule } = useColors();
  return {
    ...base,
    colors: {
      primary: accent,
      notification: accent,
      background: paper,
      card: paper,
      text: ink,
      border: rule,
    },
  };
}
