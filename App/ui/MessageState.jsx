import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { useTheme } from './theme.js';
import { SPACING } from './tokens.js';

/** An empty, error or offline state: a small landscape with `icon` in its sun, one sentence and one action. */
export function MessageState({ icon, title, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, style]}>
      <View aria-hidden>
        <Svg width={200} height={124}>
          <Circle cx={100} cy={54} r={48} fill={colors.accentMuted} />
          <Path d="M4 116C22 112 30 66 48 66s24 44 46 50Z" fill={colors.chinaSeries} opacity={0.28} />
          <Path d="M110 116c20-4 26-40 44-40s22 36 42 40Z" fill={colors.chinaSeries} opacity={0.28} />
          <Path
            d="M36 116c18-2 24-22 38-22s20 14 32 14 14-10 26-10 18 16 34 18Z"
            fill={colors.chinaSeries}
            opacity={0.7}
          />
          <Path
            d="M0 116h200M58 122h84M142 26h34M154 33h34M18 42h28"
            stroke={colors.neutralBar}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.icon}>
          <Icon icon={icon} size={36} color="accent" />
        </View>
      </View>
      <Text variant="title3" role="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {actionLabel ? <Button label={actionLabel} onPress={onAction} style={styles.action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  icon: { position: 'absolute', top: 32, left: 82 },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: SPACING.md },
});
