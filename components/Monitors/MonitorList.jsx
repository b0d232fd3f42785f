/** The cards, drawn only near the screen, so that 200 monitors scroll like two. */
import { FlatList, StyleSheet, View } from 'react-native';
import { PAGE_CONTENT } from '../../constants/layout';
import PullToRefresh from '../common/PullToRefresh';
import MonitorCard from './MonitorCard';

const Gap = () => <View style={styles.gap} />;

export default function MonitorList({
  monitors,
  today,
  getHeartbeat,
  actions,
  refresh,
  top,
  empty,
}) {
  return (
    <FlatList
      data={monitors}
      renderItem={({ item }) => (
        <MonitorCard monitor={item} today={today} actions={actions} {...getHeartbeat(item)} />
      )}
      initialNumToRender={6}
      windowSize={7}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={top}
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh task={refresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // A list cannot count a flex gap into the height of the cards that it has not drawn.
  content: { ...PAGE_CONTENT, gap: 0 },
  gap: { height: PAGE_CONTENT.gap },
});
