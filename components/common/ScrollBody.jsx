/** The scrolling middle of a screen. With a `refresh` task it can be pulled down. */
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_CONTENT } from '../../constants/layout';
import PullToRefresh from './PullToRefresh';

export default function ScrollBody({ refresh, children }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <PullToRefresh task={refresh} />}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: PAGE_CONTENT });
