import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useUnreadCount } from '../features/messages/use-inbox';
import { usePreference } from '../features/preferences/use-preference';
import { Icon, type IconName } from '../ui/icon';
import { typography, useTheme } from '../ui/theme';
import { PushListener } from './push-listener';

const mostOnBadge = 99;
const usualLabelSize = 11;

function tab(title: string, focusedIcon: IconName, icon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) =>
      focused ? <Icon name={focusedIcon} /> : <Icon name={icon} tone="faded" />,
  };
}

/** Labels grow with the phone's text until "Calendario", the longest, fills its fifth of the bar. */
function useLabelSize() {
  const { width, fontScale } = useWindowDimensions();
  const largestThatFits = Math.min(width / 33, typography.caption.fontSize);

  return Math.min(usualLabelSize * fontScale, largestThatFits);
}

export function TabsLayout() {
  const { t } = useTranslation();
  const theme = useTheme();
  const [welcomed] = usePreference('welcomed');
  const unread = useUnreadCount();
  const labelSize = useLabelSize();

  if (!welcomed) return <Redirect href="/welcome" />;

  const unreadBadge = unread > 0 && {
    tabBarBadge: unread > mostOnBadge ? `${mostOnBadge}+` : unread,
    tabBarBadgeStyle: { color: theme.paper },
    tabBarAccessibilityLabel: t('messages.tabWithUnread', { unread }),
  };

  return (
    <>
      <PushListener />
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: theme.faded,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: labelSize },
        }}
      >
        <Tabs.Screen name="(home)" options={tab(t('tabs.home'), 'home', 'home-outline')} />
        <Tabs.Screen name="readings" options={tab(t('tabs.readings'), 'book', 'book-outline')} />
        <Tabs.Screen
          name="calendar"
          options={tab(t('tabs.calendar'), 'calendar', 'calendar-outline')}
        />
        <Tabs.Screen name="pray" options={tab(t('tabs.pray'), 'flame', 'flame-outline')} />
        <Tabs.Screen
          name="messages"
          options={{ ...tab(t('tabs.messages'), 'mail', 'mail-outline'), ...unreadBadge }}
        />
      </Tabs>
    </>
  );
}
