/** A glyph in the ink of a `tone`. Screen readers skip it, so words must say the same. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { ICON_SIZE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';

export default function Icon({ name, size = 'md', tone = 'plain', style }) {
  const { ink } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} style={[ink[tone], style]} />;
}
