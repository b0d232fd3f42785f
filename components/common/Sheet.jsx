/** A bottom sheet for a choice or a confirmation. The backdrop and the system's Back close it. */
import { useEffect, useState } from 'react';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN, CORNER, SPACE } from '../../constants/layout';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';
import IconButton from './IconButton';
import Text from './Text';

const RISE_POINTS = 64;

function Panel({ title, onClose, children }) {
  const { t } = useSentences();
  const { surface, reducesMotion } = useTheme();
  const [translateY] = useState(() => new Animated.Value(reducesMotion ? 0 : RISE_POINTS));
  const rising = { transform: [{ translateY }] };

  useEffect(() => {
    const rise = Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver: false });
    rise.start();
    return rise.stop;
  }, [translateY]);

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, surface.plain, rising]}>
      <View style={styles.head}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <SafeAreaView edges={['bottom']} style={styles.content}>
          {children}
        </SafeAreaView>
      </ScrollView>
    </Animated.View>
  );
}

export default function Sheet({ visible, title, onClose, children }) {
  const { paint } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, with its own safe area. */}
      <SafeAreaProvider style={[styles.window, paint.backdrop]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Panel title={title} onClose={onClose}>
          {children}
        </Panel>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { justifyContent: 'flex-end' },
  panel: {
    ...COLUMN,
    maxHeight: '90%',
    borderTopLeftRadius: CORNER.lg,
    borderTopRightRadius: CORNER.lg,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
