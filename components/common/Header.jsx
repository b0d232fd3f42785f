/** A screen's title, with Back before it and any other controls after it. */
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACE } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/type';
import useSentences from '../../hooks/useSentences';
import IconButton from './IconButton';
import Text from './Text';

// The large title is one word, which must shrink instead of wrapping when large text narrows its box.
const LARGE_TITLE_PROPS = { variant: 'display', numberOfLines: 1, adjustsFontSizeToFit: true };

export default function Header({ title, large = false, onBack, onClose, children }) {
  const { t } = useSentences();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Text
        role="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE.header}
        style={styles.title}
        {...(large ? LARGE_TITLE_PROPS : { variant: 'heading' })}
      >
        {title}
      </Text>
      {children}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
});
