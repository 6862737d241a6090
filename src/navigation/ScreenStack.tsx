import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { FunctionComponent, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BackActionContext, DialogProvider, useColors } from '../design-system';

const Stack = createStackNavigator();

/**
 * With `animation: 'none'`, a covered screen would get `display: 'none'`. Its list would then
 * measure the rows as 0 points high, and mount all of them.
 */
const INSTANT_TRANSITION = {
  animation: 'timing',
  config: { duration: 0 },
} as const;

function renderScreenLayout({
  navigation,
  route,
  children,
}: {
  navigation: { goBack(): void; getState(): { routes: { key: string }[] } };
  route: { key: string };
  children: ReactNode;
}): ReactElement {
  const isFirstRoute = navigation.getState().routes[0].key === route.key;
  return (
    <BackActionContext
      value={isFirstRoute ? undefined : () => navigation.goBack()}
    >
      {children}
    </BackActionContext>
  );
}

/** A navigation stack of `screens`, which starts on the first. */
export function ScreenStack({
  screens,
}: {
  screens: Record<string, FunctionComponent<never>>;
}): ReactNode {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <DialogProvider>
        <BottomSheetModalProvider>
          <Stack.Navigator
            screenLayout={renderScreenLayout}
            screenOptions={{
              headerShown: false,
              cardStyle: styles.card,
              ...(isMotionReduced && {
                transitionSpec: {
                  open: INSTANT_TRANSITION,
                  close: INSTANT_TRANSITION,
                },
              }),
            }}
          >
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as FunctionComponent}
              />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </DialogProvider>
    </NavigationContainer>
  );
}

// A card without a bounded height would make its list mount every row.
const styles = StyleSheet.create({ card: { flex: 1 } });
