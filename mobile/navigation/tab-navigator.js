import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/use-theme';
import { TAB_ROUTES } from './routes/tab-routes';
import { TabButton } from './tab-button';

const Tab = createBottomTabNavigator();

export const TabNavigator = () => {
  const { colors } = useTheme();

  const renderTabBar = ({ state, navigation, insets }) => (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {TAB_ROUTES.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: state.routes[index].key, canPreventDefault: true });
            navigation.navigate(tab.name);
          }}
        />
      ))}
    </View>
  );

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} backBehavior="history" tabBar={renderTabBar}>
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
