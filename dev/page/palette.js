/** Gives the page's CSS the app's own colours. */
import { DARK, LIGHT } from '../../constants/colors.js';

const variablesOf = ({ page, backdrop, tones }) => ({
  page,
  backdrop,
  lime: tones.lime.fill,
  charcoal: tones.charcoal.fill,
  card: tones.plain.fill,
  line: tones.plain.border,
  text: tones.plain.ink,
  well: tones.muted.fill,
  edge: tones.muted.border,
  muted: tones.muted.ink,
  tint: tones.tinted.fill,
  filled: tones.filled.fill,
  'on-filled': tones.filled.ink,
  danger: tones.danger.ink,
  'danger-tint': tones.danger.fill,
});

const dark = variablesOf(DARK);
for (const [name, light] of Object.entries(variablesOf(LIGHT))) {
  document.documentElement.style.setProperty(`--${name}`, `light-dark(${light}, ${dark[name]})`);
}
