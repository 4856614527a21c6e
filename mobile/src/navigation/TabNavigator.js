import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import MatchesScreen from '../components/conversations/MatchesScreen';
import FeedScreen from '../components/feed/FeedScreen';
import LikesScreen from '../components/likes/LikesScreen';
import PicksScreen from '../components/picks/PicksScreen';
import ProfileTabScreen from '../components/settings/ProfileTabScreen';
import useTabBadges from '../state/hooks/useTabBadges';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const { t } = useTranslation();
  const { likeCount, unreadCount } = useTabBadges();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={{ title: t('navigation.feed'), iconName: 'earth' }}
      />
      <Tab.Screen
        name="Picks"
        component={PicksScreen}
        options={{ title: t('navigation.picks'), iconName: 'sparkles' }}
      />
      <Tab.Screen
        name="Likes"
        component={LikesScreen}
        options={{ title: t('navigation.likes'), iconName: 'heart', tabBarBadge: likeCount }}
      />
      <Tab.Screen
        name="Matches"
        component={MatchesScreen}
        options={{
          title: t('navigation.matches'),
          iconName: 'chatbubbles',
          tabBarBadge: unreadCount,
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileTabScreen}
        options={{ title: t('navigation.profile'), iconName: 'person' }}
      />
    </Tab.Navigator>
  );
};

export default TabNavigator;
