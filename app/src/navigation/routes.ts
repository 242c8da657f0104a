import type { Level, Mode } from '@homework/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type UpgradeReason = 'photos' | 'highPrecision' | 'followUps' | 'books' | 'pages';

export type TabRoutes = {
  Home: undefined;
  Books: undefined;
  Review: undefined;
  History: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: { note: string; mode?: Mode; level?: Level; highPrecision?: boolean } | undefined;
  Result: { explanationId: string };
  EditText: { explanationId: string; text: string; isRecognized: boolean };
  FollowUps: { explanationId: string };
  Quiz: { explanationId: string };
  SaveToBook: { explanationId: string };
  NewBook: { firstExplanationId: string } | undefined;
  Book: { bookId: string };
  RenameBook: { bookId: string };
  ExamDate: { bookId: string };
  ReadBook: { bookId: string; position: number };
  Sitting: undefined;
  Settings: undefined;
  Language: undefined;
  Paywall: undefined;
  Quota: undefined;
  Upgrade: { reason: UpgradeReason };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useStack(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
