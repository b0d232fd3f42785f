/** A row that is a `checkbox` or a `radio`. */
import Row from './Row';
import Tick from './Tick';

export default function ChoiceRow({ role, checked, ...props }) {
  const tick = <Tick checked={checked} round={role === 'radio'} />;
  return <Row role={role} aria-checked={checked} accessory={tick} {...props} />;
}
