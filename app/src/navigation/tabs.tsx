import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BooksScreen } from '../books/books-screen';
import { HistoryScreen } from '../history/history-screen';
import { HomeScreen } from '../home/home-screen';
import { ReviewScreen } from '../review/review-screen';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';
import type { ScreenProps, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: 'home', Books: 'library', Review: 'calendar', History: 'time' } as const;
const BAR_HEIGHT = 60;
const LABEL_SIZE = { fontSize: 12, lineHeight: 16 };

/** The header and the tab bar do not grow with the system's text size, and would cut off larger letters. */
const MAX_BAR_TEXT_SCALE = 1.25;

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerTitleAlign: 'left',
        headerTitle: ({ children }) => (
          <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
            {children}
          </Text>
        ),
        headerShadowVisible: false,
        headerRightContainerStyle: { paddingRight: space.sm },
        headerRight: () => (
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        ),
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, backgroundColor: colors.sheet },
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="smallLabel"
            color={focused ? 'accent' : 'inkSoft'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            style={LABEL_SIZE}
          >
            {children}
          </Text>
        ),
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={ICONS[route.name]} size={24} color="accent" />
          ) : (
            <Icon name={`${ICONS[route.name]}-outline`} size={24} color="inkSoft" />
          ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={titled(t('home.title'))} />
      <Tab.Screen name="Books" component={BooksScreen} options={titled(t('books.title'))} />
      <Tab.Screen name="Review" component={ReviewScreen} options={titled(t('review.title'))} />
      <Tab.Screen name="History" component={HistoryScreen} options={titled(t('history.title'))} />
    </Tab.Navigator>
  );
}

// Left to itself, the tab bar adds an English "tab, 1 of 4" to the spoken label on iOS.
function titled(title: string): { title: string; tabBarAccessibilityLabel: string } {
  return { title, tabBarAccessibilityLabel: title };
}
