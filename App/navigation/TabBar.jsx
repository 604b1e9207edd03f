import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon.jsx';
import { useWindowClass } from '../ui/layout.js';
import { Seal } from '../ui/Seal.jsx';
import { Text } from '../ui/Text.jsx';
import { createThemedStyles } from '../ui/theme.js';
import { SPACING } from '../ui/tokens.js';
import { Touchable } from '../ui/Touchable.jsx';
import { showTab } from './actions.js';
import { TABS } from './routes.js';

export const RAIL_WIDTH = 80;

/** The phone's bottom tabs. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowClass();
  if (isTablet) return null;

  function selectTab(tabName) {
    // Nested stacks listen for `tabPress` to return to their first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === tabName).key,
      canPreventDefault: true,
    });
    navigation.navigate(tabName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButtons
        selectedName={state.routes[state.index].name}
        onSelect={selectTab}
        style={styles.barButton}
      />
    </View>
  );
}

/** The tablet's side tabs. They stay beside every screen of the root stack. */
export function TabRail({ tabsRoute, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.rail, { paddingTop: insets.top + SPACING.md }]}>
      <Seal size={40} />
      <View role="tablist" style={styles.railButtons}>
        <TabButtons
          selectedName={getFocusedRouteNameFromRoute(tabsRoute) ?? TABS[0].name}
          onSelect={tabName => showTab(navigation, tabName)}
        />
      </View>
    </View>
  );
}

function TabButtons({ selectedName, onSelect, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return TABS.map(({ name, icon }) => {
    const isSelected = name === selectedName;
    const color = isSelected ? 'accent' : 'textSecondary';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={[styles.button, style]}
      >
        <Icon icon={icon} size={23} color={color} />
        <Text variant="caption" color={color} isBold={isSelected} maxFontSizeMultiplier={1.2}>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  barButton: { flex: 1 },
  button: { alignItems: 'center', gap: 3, paddingVertical: 7 },
  rail: {
    width: RAIL_WIDTH,
    alignItems: 'center',
    gap: SPACING.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  railButtons: { alignSelf: 'stretch', gap: SPACING.lg },
}));
