import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { checkForUpdates } from '../../data/checkForUpdates.js';
import { DATA_VERSION_RECORD } from '../../data/records/dataVersion.js';
import { useRecord } from '../../data/records/useRecord.js';
import { useServices } from '../../data/services.js';
import { useReader } from '../../data/useReader.js';
import { openFigure } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { Chip, ChipGroup } from '../../ui/Chip.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { Seal } from '../../ui/Seal.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';

const SUCCESS_STATUSES = ['upToDate', 'updated'];
const STATUS_ICONS = {
  upToDate: CircleCheck,
  updated: CircleCheck,
  offline: WifiOff,
  failed: CircleAlert,
  appUpdateRequired: CircleAlert,
};
const CHANGE_KEYS = ['addedFigureCount', 'updatedFigureCount', 'removedFigureCount', 'changedEventCount'];

/** The installed data's version and size, and the update check. */
export function DataCard() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const services = useServices();
  const reader = useReader();
  const info = useMemo(() => reader.getDatasetInfo(), [reader]);
  const [{ lastCheckedAt }, updateDataVersion] = useRecord(DATA_VERSION_RECORD);
  const [check, setCheck] = useState(null);
  const isChecking = check?.status === 'checking';

  async function runCheck() {
    setCheck({ status: 'checking' });
    const result = await checkForUpdates(services);
    setCheck(result);
    if (SUCCESS_STATUSES.includes(result.status)) updateDataVersion(() => ({ lastCheckedAt: Date.now() }));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Seal size={44} />
        <View style={styles.text}>
          <Text variant="title3" maxFontSizeMultiplier={1.5}>
            {t('data.version', { version: info.version })}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {lastCheckedAt === null
              ? t('data.neverChecked')
              : t('data.lastChecked', { date: new Date(lastCheckedAt) })}
          </Text>
        </View>
      </View>
      <View style={styles.statistics}>
        {['figureCount', 'relationCount', 'eventCount'].map(key => (
          <View key={key} accessible style={styles.statistic}>
            <Text variant="title3" maxFontSizeMultiplier={1.2}>
              {t('data.number', { value: info[key] })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`data.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      {check && !isChecking ? <CheckResult result={check} /> : null}
      <Button
        icon={RefreshCw}
        label={t(isChecking ? 'update.checking' : 'update.check')}
        aria-busy={isChecking}
        disabled={isChecking}
        onPress={runCheck}
      />
    </Card>
  );
}

function CheckResult({ result: { status, version, changes } }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const navigation = useNavigation();
  const reader = useReader();
  const color = SUCCESS_STATUSES.includes(status) ? 'chinaSeries' : 'accent';
  const changeTexts = CHANGE_KEYS.filter(key => changes?.[key] > 0).map(key =>
    t(`update.${key}`, { count: changes[key] }),
  );
  const figures = changes ? reader.listFiguresByIds(changes.figureIds) : [];
  const statusText = status === 'offline' ? t('common:offline') : t(`update.${status}`, { version });
  useAnnouncement(statusText);
  return (
    <View role="alert" style={styles.result}>
      <View style={styles.row}>
        <Icon icon={STATUS_ICONS[status]} size={20} color={color} />
        <View style={styles.text}>
          <Text isBold>{statusText}</Text>
          {changeTexts.length > 0 ? (
            <Text variant="footnote" color="textSecondary">
              {changeTexts.join(' · ')}
            </Text>
          ) : null}
        </View>
      </View>
      {figures.length > 0 ? (
        <ChipGroup>
          {figures.map(figure => (
            <Chip
              key={figure.id}
              label={figure.name}
              fillColor={figure.color}
              onPress={() => openFigure(navigation, figure.id)}
            />
          ))}
        </ChipGroup>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  statistic: { flex: 1, alignItems: 'center' },
  result: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: colors.background,
  },
}));
