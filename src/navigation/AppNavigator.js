import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorBoundary from '../components/layout/ErrorBoundary.js';
import ConflictWatcher from '../components/sync/ConflictWatcher.js';
import SetAsideBanner from '../components/sync/SetAsideBanner.js';
import { useDevice } from '../hooks/useDevice.js';
import common from '../styles/common.js';
import { linkingFor } from './linking.js';
import { sectionsFor } from './sections.js';
import TabBar from './TabBar.js';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: common.fill };

const owns = (section, routeName) => section.routes.some(({ name }) => name === routeName);

const AppNavigator = ({ role, afterSignIn }) => {
  const { t } = useTranslation();
  const { session, adapters } = useDevice();
  const navigator = useNavigationContainerRef();
  const sections = useMemo(() => sectionsFor(role), [role]);
  const routes = useMemo(() => sections.flatMap((section) => section.routes), [sections]);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const [routeName, setRouteName] = useState(routes[0].name);
  const active = sections.find((section) => owns(section, routeName));

  // A tab returns to where its section was left, and a second tap goes to its home.
  const goTo = (section) => {
    const stack = navigator.getRootState().routes;
    const home = section.routes[0].name;
    const leftAt = stack.findLastIndex(({ name }) => owns(section, name));
    if (leftAt < 0) navigator.navigate(home);
    else if (section === active) navigator.dispatch(StackActions.popTo(home));
    else navigator.dispatch(StackActions.pop(stack.length - 1 - leftAt));
  };

  const noteRoute = () => setRouteName(navigator.getCurrentRoute().name);

  // Signing out leaves the browser at Settings, which is not where the next person wants to start.
  const start = () => {
    if (afterSignIn && navigator.getCurrentRoute().name === 'Settings') {
      navigator.resetRoot({ routes: [{ name: routes[0].name }] });
    } else noteRoute();
  };

  return (
    <View style={common.fill} onTouchStart={session.touch}>
      <NavigationContainer
        ref={navigator}
        linking={linking}
        documentTitle={{ formatter: () => t('common.windowTitle', { section: t(active.title) }) }}
        onReady={start}
        onStateChange={noteRoute}
      >
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={({ children }) => (
            <ErrorBoundary crashes={adapters.crashes}>{children}</ErrorBoundary>
          )}
        >
          {routes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {routeName !== 'Settings' && <SetAsideBanner onReview={() => goTo(sections.at(-1))} />}
      <TabBar sections={sections} active={active} onPress={goTo} />
      <ConflictWatcher />
    </View>
  );
};

export default AppNavigator;
