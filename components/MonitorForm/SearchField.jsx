/** A search box, with a button that clears it. */
import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER, SPACE, TARGET } from '../../constants/layout';
import { MAX_FONT_SCALE, TYPE } from '../../constants/type';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function SearchField({ value, onChange }) {
  const { t } = useSentences();
  const { colors, surface, ink } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('form.search')}
        placeholder={t('form.searchHint')}
        placeholderTextColor={colors.tones.muted.ink}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        value={value}
        onChangeText={onChange}
        style={[styles.input, surface.plain, ink.plain]}
      />
      <Icon name="search" tone="muted" style={styles.lens} />
      {value !== '' && (
        <Touchable label={t('form.clearSearch')} onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" tone="muted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    // A line height pushes the text of an input off centre on iOS.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 48,
    paddingHorizontal: TARGET,
    borderRadius: CORNER.md,
    borderWidth: 1,
  },
  lens: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0, alignItems: 'center', justifyContent: 'center' },
});
