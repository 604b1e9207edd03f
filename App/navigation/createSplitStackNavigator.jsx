import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentWidthContext, SelectedFigureContext, useWindowClass } from '../ui/layout.js';
import { createThemedStyles } from '../ui/theme.js';
import { RAIL_WIDTH, TabRail } from './TabBar.jsx';

const DETAIL_ROUTE_NAMES = ['Figure', 'Event'];
const DETAIL_PANE_WIDTH = 400;

const countMainRoutes = state =>
  state.routes.findLastIndex(route => !DETAIL_ROUTE_NAMES.includes(route.name)) + 1;

const sliceRoutes = (state, routeCount) => ({
  ...state,
  routes: state.routes.slice(0, routeCount),
  index: routeCount - 1,
});

/** A stack router in which navigating from the screen beside the detail pane first closes the pane's pages. */
function SplitStackRouter(options) {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, routerOptions) {
      const mainRouteCount = countMainRoutes(state);
      const isFromDetail = state.routes.slice(mainRouteCount).some(route => route.key === action.source);
      const closesPane =
        action.source && !isFromDetail && ['PUSH', 'NAVIGATE', 'GO_BACK'].includes(action.type);
      return router.getStateForAction(
        closesPane ? sliceRoutes(state, mainRouteCount) : state,
        action,
        routerOptions,
      );
    },
  };
}

/**
 * A native stack that, in a wide window, shows the figure and event pages at its top in a side pane. There is one
 * navigation state for both layouts, so links, the back button and rotation need no special handling.
 * A screen with the option `isImmersive` hides the rail.
 */
function SplitStackNavigator(props) {
  const styles = useStyles();
  const { state, describe, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    SplitStackRouter,
    props,
  );
  const { isTablet, hasDetailPane } = useWindowClass();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width - insets.left - insets.right;

  const mainState = hasDetailPane ? sliceRoutes(state, countMainRoutes(state)) : state;
  const paneRoute = mainState.index < state.index ? state.routes[state.index] : null;
  const showsRail = isTablet && !descriptors[mainState.routes[mainState.index].key].options.isImmersive;
  const mainWidth = windowWidth - (showsRail ? RAIL_WIDTH : 0) - (paneRoute ? DETAIL_PANE_WIDTH : 0);

  return (
    <NavigationContent>
      <View style={[styles.row, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {showsRail ? <TabRail tabsRoute={state.routes[0]} navigation={navigation} /> : null}
        <View style={styles.main}>
          <ContentWidthContext value={mainWidth}>
            <SelectedFigureContext value={paneRoute?.params.figureId ?? null}>
              <NativeStackView
                state={mainState}
                navigation={navigation}
                descriptors={descriptors}
                describe={describe}
              />
            </SelectedFigureContext>
          </ContentWidthContext>
        </View>
        {paneRoute ? (
          <View key={paneRoute.key} testID="detail-pane" style={styles.pane}>
            <ContentWidthContext value={DETAIL_PANE_WIDTH - 1}>
              {descriptors[paneRoute.key].render()}
            </ContentWidthContext>
          </View>
        ) : null}
      </View>
    </NavigationContent>
  );
}

export const createSplitStackNavigator = createNavigatorFactory(SplitStackNavigator);

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  pane: { width: DETAIL_PANE_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
