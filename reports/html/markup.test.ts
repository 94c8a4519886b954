import * as fc from 'fast-check';

import { buildMarkup } from './markup';

test('an interpolated string has no markup character and decodes to itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...`<>&"'#;60b/$`) }), (text) => {
      const { source } = buildMarkup`${text}`;
      expect(source).not.toMatch(/[<>"']|&(?!#\d+;)/);
      expect(source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
    }),
  );
});

test('nested markup is not encoded twice', () => {
  expect(buildMarkup`<p>${[buildMarkup`<b>${'&'}</b>`]}</p>`.source).toBe('<p><b>&#38;</b></p>');
});

test('false and null render nothing, and zero renders', () => {
  expect(buildMarkup`${false}${null}${0}`.source).toBe('0');
});
