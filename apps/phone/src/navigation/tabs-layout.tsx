import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../features/messages/use-inbox';
import { usePreference } from '../features/preferences/use-preference';
import { PushListener } from '../features/push/push-listener';
import { Icon, type IconName } from '../ui/icon';
import { useTheme } from '../ui/theme';

const mostOnBadge = 99;

function tab(title: string, focusedIcon: IconName, icon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) =>
      focused ? <Icon name={focusedIcon} /> : <Icon name={icon} tone="faded" />,
  };
}

export function TabsLayout() {
  const { t } = useTranslation();
  const theme = useTheme();
  const [welcomed] = usePreference('welcomed');
  const unread = useUnreadCount();

  if (!welcomed) return <Redirect href="/welcome" />;

  const unreadBadge = unread > 0 && {
    tabBarBadge: unread > mostOnBadge ? `${mostOnBadge}+` : unread,
    tabBarBadgeStyle: { color: theme.paper },
    tabBarAccessibilityLabel: t('messages.tabWithUnread', { unread }),
  };

  return (
    <>
      <PushListener />
      <Tabs screenOptions={{ headerShown: false, tabBarInactiveTintColor: theme.faded }}>
        <Tabs.Screen name="(home)" options={tab(t('tabs.home'), 'home', 'home-outline')} />
        <Tabs.Screen name="readings" options={tab(t('tabs.readings'), 'book', 'book-outline')} />
        <Tabs.Screen
          name="calendar"
          options={tab(t('tabs.calendar'), 'calendar', 'calendar-outline')}
        />
        <Tabs.Screen
          name="messages"
          options={{ ...tab(t('tabs.messages'), 'mail', 'mail-outline'), ...unreadBadge }}
        />
      </Tabs>
    </>
  );
}
