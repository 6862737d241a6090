import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  BackActionContext,
  TabBar,
  TabBarContext,
  useIsWide,
  useTabBarHeight,
} from '../design-system';
import { useActiveContext } from '../hooks/useActiveContext';
import { getBasketKey, selectLineCount } from '../store/baskets/basketsSlice';
import { useAppSelector } from '../store/storeHooks';
import type { TabRoutes } from './routeParams';
import { TABS_BY_ROLE } from './tabsByRole';

const Tabs = createBottomTabNavigator<TabRoutes>();

function RoleTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { membership, site } = useActiveContext();
  const basketLineCount = useAppSelector(
    rootState =>
      site && selectLineCount(rootState, getBasketKey(membership.id, site.id)),
  );
  const selectedName = state.routes[state.index].name;
  // A wide window shows the basket as a panel of the catalogue.
  const hasBasketPanel = useIsWide();
  const isFocused = useIsFocused();

  // Without focus, navigating would also close the screens above the tabs.
  useEffect(() => {
    if (isFocused && hasBasketPanel && selectedName === 'Basket') {
      navigation.navigate('Catalogue');
    }
  }, [hasBasketPanel, isFocused, navigation, selectedName]);

  const items = TABS_BY_ROLE[membership.role]
    .filter(({ name }) => !(hasBasketPanel && name === 'Basket'))
    .map(({ name, label, icon }) => ({
      key: name,
      label,
      icon,
      badgeCount: name === 'Basket' ? basketLineCount : undefined,
    }));
  return (
    <TabBar
      items={items}
      selectedKey={selectedName}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <RoleTabBar {...props} />;
}

export function RoleTabs(): ReactNode {
  const { membership } = useActiveContext();
  const [isHidden, setIsHidden] = useState(false);
  const height = useTabBarHeight();
  const tabBar = useMemo(() => ({ height, setIsHidden }), [height]);
  return (
    <BackActionContext value={undefined}>
      <TabBarContext value={tabBar}>
        <Tabs.Navigator
          screenListeners={{ blur: () => Keyboard.dismiss() }}
          screenOptions={{ headerShown: false }}
          tabBar={isHidden ? () => null : renderTabBar}
        >
          {TABS_BY_ROLE[membership.role].map(({ name, component }) => (
            <Tabs.Screen key={name} name={name} component={component} />
          ))}
        </Tabs.Navigator>
      </TabBarContext>
    </BackActionContext>
  );
}
