import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_QUERY_LENGTH } from '../../domain/searchKeys.js';
import { Button } from '../../ui/Button.jsx';
import { FontScaleLimit } from '../../ui/FontScaleLimit.jsx';
import { Icon } from '../../ui/Icon.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { TextField } from '../../ui/TextField.jsx';
import { READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { SearchResults } from './SearchResults.jsx';
import { SearchSuggestions } from './SearchSuggestions.jsx';

export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const linkedQuery = route.params?.query ?? '';
  const [text, setText] = useState(linkedQuery);
  useEffect(() => setText(linkedQuery), [linkedQuery]);

  // React drops a render for an outdated query, so older results can never replace newer ones.
  const query = useDeferredValue(text.trim());
  const isTooLong = [...query].length > MAX_QUERY_LENGTH;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.header}>
        <TextField
          role="searchbox"
          label={t('label')}
          placeholder={t('placeholder')}
          value={text}
          error={isTooLong ? t('tooLong', { limit: MAX_QUERY_LENGTH }) : null}
          autoFocus={linkedQuery === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setText}
          leading={<Icon icon={Search} size={19} color="textSecondary" />}
          trailing={
            text ? (
              <IconButton
                icon={CircleX}
                label={t('clear')}
                color="textSecondary"
                onPress={() => setText('')}
              />
            ) : null
          }
          style={styles.field}
        />
        <FontScaleLimit maxFontScale={1.3}>
          <Button variant="plain" label={t('common:cancel')} onPress={() => navigation.goBack()} />
        </FontScaleLimit>
      </View>
      {query === '' || isTooLong ? (
        <SearchSuggestions onSelectQuery={setText} />
      ) : (
        <SearchResults query={query} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  field: { flex: 1 },
});
