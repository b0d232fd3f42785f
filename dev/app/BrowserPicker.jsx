/** The browser's date and time picker, as the phone's draws nothing here. */
import { useRef } from 'react';
import Button from '../../components/common/Button.jsx';
import Sheet from '../../components/common/Sheet.jsx';
import { CORNER, SPACE } from '../../constants/layout.js';
import { TYPE } from '../../constants/type.js';
import { WINDOW_STEP_MINUTES } from '../../domain/limits.js';
import useSentences from '../../hooks/useSentences.js';
import useTheme from '../../hooks/useTheme.js';

/** @param {import('../../services/platform.js').PickerProps} props */
export default function BrowserPicker({ mode, label, value, min, max, onPick, onCancel }) {
  const { t } = useSentences();
  const theme = useTheme();
  const input = useRef(null);

  function pick() {
    // The browser itself says what is wrong with a value out of range or off the grid.
    if (input.current.reportValidity()) onPick(input.current.value);
  }

  return (
    <Sheet visible title={label} onClose={onCancel}>
      <input
        required
        ref={input}
        type={mode}
        aria-label={label}
        defaultValue={value}
        min={min}
        max={max}
        step={mode === 'time' ? WINDOW_STEP_MINUTES * 60 : 1}
        onClick={() => input.current.showPicker()}
        onKeyDown={({ key }) => key === 'Enter' && pick()}
        style={inputStyle(theme)}
      />
      <Button label={t('common.done')} onPress={pick} />
      <Button label={t('common.cancel')} tone="tinted" onPress={onCancel} />
    </Sheet>
  );
}

const inputStyle = ({ colors: { tones }, isDark }) => ({
  padding: SPACE.lg,
  border: `1px solid ${tones.muted.border}`,
  borderRadius: CORNER.md,
  background: tones.muted.fill,
  color: tones.plain.ink,
  colorScheme: isDark ? 'dark' : 'light',
  font: `${TYPE.heading.fontSize}px ${TYPE.strong.fontFamily}`,
});
