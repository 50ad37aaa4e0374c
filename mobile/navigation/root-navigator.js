import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';

import { LINKING } from './linking';
import { STACK_ROUTES } from './routes';
import { useAppStore, useRuntime } from '../hooks/use-runtime';
import { useTheme } from '../hooks/use-theme';
import { ONBOARDING_ROUTES } from './routes/onboarding-routes';
import { TabNavigator } from './tab-navigator';

const Stack = createStackNavigator();

const MAIN_ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...STACK_ROUTES];

export const RootNavigator = () => {
  const { navigationRef } = useRuntime();
  const { colors, isDark } = useTheme();
  const hasCompletedOnboarding = useAppStore('settings', (settings) => settings.hasCompletedOnboarding);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  const routes = hasCompletedOnboarding ? MAIN_ROUTES : ONBOARDING_ROUTES;

  // The key mounts a new container after onboarding, which then opens the link that started the app.
  return (
    <NavigationContainer
      key={routes[0].name}
      ref={navigationRef}
      theme={theme}
      linking={{ ...LINKING, enabled: hasCompletedOnboarding }}
    >
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        {routes.map(({ name, component, options, getId }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} getId={getId} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
