import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rankPlayers } from '../../../domain/games/players.js';
import { useWindowClass } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { ICON_STROKE_WIDTH, RADII, SPACING } from '../../../ui/tokens.js';
import { Confetti } from '../shared/Confetti.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { ART_COLORS } from '../shared/palette.js';
import { PlayerBadge } from '../shared/PlayerBadge.jsx';
import { RematchButtons } from '../shared/RematchButtons.jsx';
import { formatPartyResult } from '../shared/resultText.js';
import { Stage, StageHeading } from '../shared/Stage.jsx';
import { useHapticOnMount } from '../shared/useHapticOnMount.js';
import { Standings } from './Standings.jsx';

const MAX_STAGE_WIDTH = 560;

/** From left to right. A rank that a tie skips has no step. */
const STEPS = [
  { rank: 2, height: 84, color: ART_COLORS.jade, delayMs: 220 },
  { rank: 1, height: 120, color: ART_COLORS.vermilion, delayMs: 380 },
  { rank: 3, height: 60, color: ART_COLORS.indigo, delayMs: 60 },
];

export function PodiumStage({ players, ...rematchProps }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const rankedPlayers = rankPlayers(players);
  useHapticOnMount('success');
  return (
    <Stage
      maxWidth={MAX_STAGE_WIDTH}
      details={<Standings players={players} />}
      overlay={<Confetti />}
      footer={<RematchButtons {...rematchProps} />}
    >
      <StageHeading title={formatPartyResult(players, t)} />
      {/* The standings state the same ranks to a screen reader. */}
      <View aria-hidden style={styles.podium}>
        {STEPS.map(step => (
          <PodiumStep
            key={step.rank}
            {...step}
            players={rankedPlayers.filter(({ rank }) => rank === step.rank)}
          />
        ))}
      </View>
    </Stage>
  );
}

function PodiumStep({ rank, height, color, delayMs, players }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const scale = useWindowClass().isTablet ? 1.3 : 1;
  if (players.length === 0) return null;
  const soleBadgeSize = rank === 1 ? 68 : 54;
  const badgeSize = (players.length > 2 ? 40 : soleBadgeSize) * scale;
  return (
    <Motion
      keyframes={KEYFRAMES.rise}
      delayMs={delayMs}
      durationMs={300}
      style={[styles.step, { flex: Math.min(players.length, 2) }]}
    >
      {rank === 1 ? (
        <Crown
          size={32 * scale}
          color={ART_COLORS.gold}
          fill={ART_COLORS.gold}
          strokeWidth={ICON_STROKE_WIDTH}
        />
      ) : null}
      <View style={styles.badges}>
        {players.map(player => (
          <PlayerBadge key={player.index} playerIndex={player.index} size={badgeSize} />
        ))}
      </View>
      <Text variant="footnote" isBold numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.names}>
        {players.map(player => player.name).join(t('listSeparator'))}
      </Text>
      <View style={[styles.block, { height: height * scale, backgroundColor: color }]}>
        <View style={styles.blockTop} />
        <Text variant={rank === 1 ? 'display' : 'title1'} color="onColor" allowFontScaling={false}>
          {rank}
        </Text>
      </View>
    </Motion>
  );
}

const useStyles = createThemedStyles(colors => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 3,
    borderBottomColor: colors.neutralBar,
  },
  step: { alignItems: 'center', gap: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  names: { alignSelf: 'stretch', textAlign: 'center' },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sm,
    borderTopRightRadius: RADII.sm,
  },
  blockTop: { position: 'absolute', top: 0, left: 0, right: 0, height: 6, backgroundColor: colors.gold },
}));
