import { usualPaper } from './usualPaper';

test('the paper follows the region, not the language', () => {
  expect(['en-US', 'fr-CA', 'es-MX-u-ca-gregory', 'en'].map(usualPaper)).toEqual(Array(4).fill('letter'));
  expect(['en-GB', 'fr-FR', 'es-ES', 'de'].map(usualPaper)).toEqual(Array(4).fill('a4'));
});
