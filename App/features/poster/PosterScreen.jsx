import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../data/services.js';
import { useReader } from '../../data/useReader.js';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { FontScaleLimit } from '../../ui/FontScaleLimit.jsx';
import { IconParagraph } from '../../ui/IconParagraph.jsx';
import { useContentWidth } from '../../ui/layout.js';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { SegmentedControl } from '../../ui/SegmentedControl.jsx';
import { FLOATING_SHADOW, SPACING } from '../../ui/tokens.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import { PalettePicker } from './PalettePicker.jsx';
import { getPalettes } from './palettes.js';
import { PosterCard } from './PosterCard.jsx';
import { ScaleToFit } from './ScaleToFit.jsx';
import { usePosterExport } from './usePosterExport.js';

/** A picture that fails to load reports nothing, so the buttons wait for it no longer than this. */
export const PICTURE_TIMEOUT_MS = 3000;

function listPictureKinds(figure) {
  const kinds = [figure.hasPortrait && 'illustration', figure.likeness && 'likeness'].filter(Boolean);
  return kinds.length > 0 ? kinds : ['monogram'];
}

export function PosterScreen({ route }) {
  const reader = useReader();
  const { figureId } = route.params;
  const figure = useMemo(() => reader.getFigure(figureId), [reader, figureId]);
  return figure ? <PosterEditor key={figure.id} figure={figure} /> : <NotFoundScreen />;
}

function PosterEditor({ figure }) {
  const { t } = useTranslation('poster');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLandscape = useContentWidth() > height;
  const palettes = getPalettes(figure);
  const pictureKinds = listPictureKinds(figure);
  const [paletteId, setPaletteId] = useState('paper');
  const [pictureKind, setPictureKind] = useState(pictureKinds[0]);
  const [loadedKind, setLoadedKind] = useState('monogram');
  const { posterRef, isExporting, isPermissionDenied, savePoster, sharePoster } = usePosterExport(figure.id);
  const isDisabled = isExporting || loadedKind !== pictureKind;

  useEffect(() => {
    const timer = setTimeout(() => setLoadedKind(pictureKind), PICTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pictureKind]);

  return (
    <Screen title={t('title')}>
      <View
        style={[
          styles.page,
          isLandscape && styles.landscapePage,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <ScaleToFit contentStyle={styles.shadow}>
          {/* The poster is an image, so its text ignores the system's text size. */}
          <FontScaleLimit maxFontScale={1}>
            <PosterCard
              ref={posterRef}
              figure={figure}
              pictureKind={pictureKind}
              palette={palettes[paletteId]}
              onPictureLoad={() => setLoadedKind(pictureKind)}
            />
          </FontScaleLimit>
        </ScaleToFit>
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.options}
          >
            {isPermissionDenied ? <PermissionNotice /> : null}
            <View style={styles.pickers}>
              <PalettePicker palettes={palettes} value={paletteId} onChange={setPaletteId} />
              {pictureKinds.length > 1 ? (
                <SegmentedControl
                  label={t('picture.label')}
                  options={pictureKinds.map(kind => ({ value: kind, label: t(`picture.${kind}`) }))}
                  value={pictureKind}
                  onChange={setPictureKind}
                />
              ) : null}
            </View>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={Download}
              label={t('save')}
              disabled={isDisabled}
              onPress={savePoster}
              style={styles.button}
            />
            <Button
              icon={Share}
              label={t('share')}
              disabled={isDisabled}
              onPress={sharePoster}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}

function PermissionNotice() {
  const { t } = useTranslation('poster');
  const { photoLibrary } = useServices();
  useAnnouncement(`${t('denied.title')}\n${t('denied.message')}`);
  return (
    <Card role="alert" style={styles.notice}>
      <IconParagraph icon={ImageOff} title={t('denied.title')} text={t('denied.message')} />
      <Button
        variant="plain"
        label={t('denied.openSettings')}
        onPress={() => photoLibrary.openSettings()}
        style={styles.settingsButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: 960,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  landscapePage: { flexDirection: 'row', gap: SPACING.xl },
  shadow: { boxShadow: FLOATING_SHADOW },
  controls: { width: '100%', maxWidth: 480, maxHeight: '64%', alignSelf: 'center', gap: SPACING.md },
  landscapeControls: { width: 340, maxHeight: '100%' },
  scroll: { flexGrow: 0 },
  options: { gap: SPACING.md },
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
  notice: { paddingBottom: SPACING.xs },
  settingsButton: { alignSelf: 'flex-end' },
});
