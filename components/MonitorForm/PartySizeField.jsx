/** How many people need the appointment together. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Section from '../common/Section';
import Text from '../common/Text';

export default function PartySizeField({ persons, max, onChange }) {
  const { t } = useSentences();
  return (
    <Section title={t('form.persons')}>
      <Card>
        <View style={styles.stepper}>
          <Text aria-live="polite" variant="strong" style={styles.count}>
            {t('monitor.persons', { count: persons })}
          </Text>
          <IconButton
            icon="remove"
            label={t('form.fewerPersons')}
            disabled={persons <= 1}
            onPress={() => onChange({ persons: persons - 1 })}
          />
          <IconButton
            icon="add"
            label={t('form.morePersons')}
            disabled={persons >= max}
            onPress={() => onChange({ persons: persons + 1 })}
          />
        </View>
      </Card>
      <Text variant="small" tone="muted">
        {t('form.personsHint')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  count: { flex: 1 },
});
