/** One onboarding panel. The mark's open spot moves on with each. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import useSentences from '../../hooks/useSentences';
import Mark from '../common/Mark';
import Text from '../common/Text';

const PICTURES = {
  watches: { icon: 'notifications', openSpot: 5 },
  neverBooks: { icon: 'person', openSpot: 6 },
  independent: { icon: 'compass', openSpot: 1 },
};

export default function Panel({ name, promptsNext }) {
  const { t } = useSentences();
  return (
    <>
      <View style={styles.picture}>
        <Mark {...PICTURES[name]} large />
      </View>
      <View aria-live="polite" style={styles.words}>
        <Text role="heading" aria-level={2} variant="display">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text tone="muted">{t(`onboarding.${name}.message`)}</Text>
        {promptsNext && <Text variant="strong">{t('onboarding.promptFollows')}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // The same height on every panel keeps the picture still.
  words: { gap: SPACE.md, minHeight: 176 },
});
