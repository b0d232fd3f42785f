/** Which of a screen's sheets is open. It closes when another screen, such as an alert's, comes up. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export default function useSheet() {
  const [name, open] = useState(null);
  const close = useCallback(() => open(null), []);
  useFocusEffect(useCallback(() => close, [close]));
  return { name, open, close };
}
