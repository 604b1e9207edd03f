import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/services.js';
import {
  cleanName,
  listNameErrors,
  MAX_NAME_LENGTH,
  PLAYER_COUNT_RANGES,
} from '../../../domain/games/players.js';
import { Button } from '../../../ui/Button.jsx';
import { IconButton } from '../../../ui/IconButton.jsx';
import { useWindowClass } from '../../../ui/layout.js';
import { Screen, ScrollColumn } from '../../../ui/Screen.jsx';
import { Section } from '../../../ui/Section.jsx';
import { Text } from '../../../ui/Text.jsx';
import { TextField } from '../../../ui/TextField.jsx';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { useIsKeyboardVisible } from '../../../ui/useIsKeyboardVisible.js';
import { CoverArt } from '../covers/CoverArt.jsx';
import { PlayerBadge } from '../shared/PlayerBadge.jsx';
import { RulesSheet } from '../shared/RulesSheet.jsx';
import { FooterButton, StageFooter } from '../shared/Stage.jsx';
import { usePlayerNames } from './usePlayerNames.js';
import { useScrollToInput } from './useScrollToInput.js';

/** The form that starts a game of `mode`. `children` are its further options. Calls `onStart(names)` when valid. */
export function PlayerSetup({ mode, onStart, children }) {
  const { t } = useTranslation('games');
  const { haptics } = useServices();
  const { isTablet } = useWindowClass();
  const { names, renamePlayer, addPlayer, removePlayer } = usePlayerNames(mode);
  const inputRefs = useRef([]);
  const [focusedInput, setFocusedInput] = useState(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollProps = useScrollToInput(isKeyboardVisible ? focusedInput : null);
  // Errors wait for a submission, because pinyin that is still being composed is longer than its name.
  const [showsErrors, setShowsErrors] = useState(false);
  const [showsRules, setShowsRules] = useState(false);
  const { min, max } = PLAYER_COUNT_RANGES[mode];
  const errors = listNameErrors(names);
  const title = t(`${mode}.title`);

  function submitForm() {
    const invalidIndex = errors.findIndex(Boolean);
    if (invalidIndex === -1) {
      onStart(names.map(cleanName));
      return;
    }
    haptics.trigger('error');
    setShowsErrors(true);
    inputRefs.current[invalidIndex].focus();
  }

  function renderNameField(name, index) {
    const isLast = index === names.length - 1;
    const error = showsErrors && errors[index];
    return (
      <View key={index} style={styles.player}>
        <PlayerBadge playerIndex={index} size={46} />
        <TextField
          ref={input => {
            inputRefs.current[index] = input;
          }}
          label={t('setup.nameLabel', { number: index + 1 })}
          placeholder={t('setup.namePlaceholder')}
          value={name}
          error={error ? t(`setup.errors.${error}`, { limit: MAX_NAME_LENGTH }) : null}
          autoCapitalize="words"
          autoComplete="off"
          selectTextOnFocus
          returnKeyType={isLast ? 'done' : 'next'}
          submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
          onFocus={() => setFocusedInput(inputRefs.current[index])}
          onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
          onChangeText={text => renamePlayer(index, text)}
          trailing={
            names.length > min ? (
              <IconButton
                icon={UserMinus}
                label={t('setup.removePlayer', { number: index + 1 })}
                color="textSecondary"
                onPress={() => removePlayer(index)}
              />
            ) : null
          }
          style={styles.field}
        />
      </View>
    );
  }

  return (
    <Screen
      title={title}
      accessory={
        <IconButton
          icon={CircleQuestionMark}
          label={t('rulesOf', { title })}
          onPress={() => setShowsRules(true)}
        />
      }
    >
      <ScrollColumn {...scrollProps}>
        <CoverArt mode={mode} height={isTablet ? 204 : 132} borderRadius={RADII.lg} />
        {children}
        <Section
          title={t('setup.players')}
          accessory={<Text color="textSecondary">{t('setup.playerRange', { min, max })}</Text>}
        >
          {names.map(renderNameField)}
          {names.length < max ? (
            <Button label={t('setup.addPlayer')} icon={UserPlus} variant="secondary" onPress={addPlayer} />
          ) : null}
        </Section>
      </ScrollColumn>
      {isKeyboardVisible ? null : (
        <StageFooter>
          <FooterButton label={t('setup.start')} onPress={submitForm} />
        </StageFooter>
      )}
      {showsRules ? <RulesSheet mode={mode} onClose={() => setShowsRules(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  field: { flex: 1 },
});
