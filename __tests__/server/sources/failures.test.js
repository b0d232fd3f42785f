import { quote } from '../../../server/sources/reading/failures.js';

it('removes control characters from quoted text', () => {
  expect(quote('a\u001b[2J\n\u202eb\u0000')).toBe('"a [2J b"');
});

it('truncates quoted text to 100 characters', () => {
  expect(quote('x'.repeat(5000))).toBe(`"${'x'.repeat(100)}…"`);
});
