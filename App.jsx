/** Providers and start-up. */
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Text from './components/common/Text';

export default function App() {
  return (
    <SafeAreaProvider>
      <Text>Plekje</Text>
    </SafeAreaProvider>
  );
}
