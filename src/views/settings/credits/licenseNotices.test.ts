import { dependencies } from '../../../../package.json';
import licenseNotices from './licenseNotices.json';

test('licenseNotices has every dependency (run `npm run generate:licenses` after changing them)', () => {
  expect(Object.keys(licenseNotices)).toEqual(['Atkinson Hyperlegible Next', 'Lucide', ...Object.keys(dependencies)]);
});
