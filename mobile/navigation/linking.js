import { getActionFromState, StackActions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './routes/tab-routes';

const getPaths = (routes) =>
  Object.fromEntries(routes.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]));

export const LINKING = {
  // In Expo Go, createURL returns exp://<host>/--/.
  prefixes: ['sefer://', createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPaths(TAB_ROUTES) }, ...getPaths(STACK_ROUTES) },
  },
  // The default action hands the link's parameters to an open screen of the same name, and so to its form.
  getActionFromState: (state, config) => {
    const { name, params } = state.routes.at(-1);
    return name === 'Tabs' ? getActionFromState(state, config) : StackActions.push(name, params);
  },
};
