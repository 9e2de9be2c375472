import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/use-palette';
import { Icon } from '../ui/icon';
import { tabBarHeight } from '../ui/screen-frame';
import { Text } from '../ui/text';

const tabs = [
  { route: 'index', name: 'today', icon: Sun },
  { route: 'recipes', name: 'recipes', icon: ChefHat },
  { route: 'planner', name: 'planner', icon: CalendarDays },
  { route: 'track', name: 'track', icon: ChartLine },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: tabBarHeight + insets.bottom,
          backgroundColor: palette.canvas,
          borderTopColor: palette.divider,
          elevation: 0,
        },
      }}
    >
      {tabs.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'ink' : 'muted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant={focused ? 'badge' : 'caption'}
                tone={focused ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
