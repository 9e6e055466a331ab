import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type Tab } from '@/components/navigation/TabBar';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useUnreadCount } from '@/hooks/useChat';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount(useActiveProfile().activeProfile.id);
  const tabs: Tab[] = [
    { routeName: 'index', label: t('tabs.home'), icon: 'home-outline', activeIcon: 'home' },
    {
      routeName: 'trackers',
      label: t('tabs.trackers'),
      icon: 'stats-chart-outline',
      activeIcon: 'stats-chart',
    },
    {
      routeName: 'medications',
      label: t('medications.tab'),
      icon: 'medkit-outline',
      activeIcon: 'medkit',
    },
    {
      routeName: 'community',
      label: t('community.title'),
      icon: 'people-outline',
      activeIcon: 'people',
      unreadCount,
    },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
