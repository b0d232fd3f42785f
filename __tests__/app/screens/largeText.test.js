import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

beforeEach(() => renderApp());

it('scales body text up to 200%', () => {
  expect(screen.getByText(/^Say which appointment/)).toHaveProp('maxFontSizeMultiplier', 2);
});

it('shrinks the title of Monitors to fit on one line', () => {
  const { props } = screen.getByRole('heading', { name: 'Monitors' });
  expect(props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
});
