/** The way to the official site, with what to pick there in the site's own Dutch words. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { findService } from '../../domain/catalogue';
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import Fact from '../common/Fact';
import Lines from '../common/Lines';
import Text from '../common/Text';

export default function SiteGuide({ monitor, place, tone, buttonTone, onOpen, onOpenInBrowser }) {
  const { t } = useSentences();
  const { serviceId, persons } = monitor;
  const choices = [
    ['document-text-outline', findService(serviceId).localName],
    ['location-outline', place],
    ['people-outline', persons > 1 && t('monitor.persons', { count: persons })],
  ].filter(([, choice]) => choice);

  return (
    <>
      <Lines>
        <Text variant="small" tone={tone ?? 'muted'}>
          {t('detail.choose')}
        </Text>
        {choices.map(([icon, choice]) => (
          <Fact key={icon} icon={icon} tone={tone} variant="strong" selectable>
            {choice}
          </Fact>
        ))}
      </Lines>
      <View style={styles.buttons}>
        <Button
          tone={buttonTone}
          icon="open-outline"
          label={t('detail.openSite')}
          onPress={onOpen}
        />
        <Button
          bare
          small
          tone={tone}
          label={t('detail.openInBrowser')}
          onPress={onOpenInBrowser}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The bare button brings its own space.
  buttons: { gap: SPACE.xs, marginBottom: -SPACE.md },
});
