/** The platform's pull to refresh, in the app's colours. */
import { RefreshControl } from 'react-native';
import useTheme from '../../hooks/useTheme';

// On Android the list hands its control a style and itself as children, so those are passed on.
export default function PullToRefresh({ task, ...props }) {
  const { fill, ink } = useTheme().colors.tones.plain;
  return (
    <RefreshControl
      refreshing={task.isBusy}
      onRefresh={task.run}
      tintColor={ink}
      colors={[ink]}
      progressBackgroundColor={fill}
      {...props}
    />
  );
}
