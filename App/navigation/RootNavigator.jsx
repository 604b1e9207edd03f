import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../ui/ErrorBoundary.jsx';
import { useTheme } from '../ui/theme.js';
import { createSplitStackNavigator } from './createSplitStackNavigator.jsx';
import { STACK_SCREENS, TABS } from './routes.js';
import { TabBar } from './TabBar.jsx';

const Stack = createSplitStackNavigator();
const Tab = createBottomTabNavigator();

const getLinks = routes =>
  Object.fromEntries(routes.filter(route => route.link).map(route => [route.name, route.link]));

const LINKING = {
  prefixes: ['qianqiu://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getLinks(TABS) }, ...getLinks(STACK_SCREENS) },
  },
};

const renderInErrorBoundary = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={renderInErrorBoundary}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer linking={LINKING} theme={theme} documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={renderInErrorBoundary}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACK_SCREENS.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
