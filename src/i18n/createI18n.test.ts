import { createI18n } from './createI18n';

it('interpolates values without HTML escaping', () => {
  const i18n = createI18n('en');

  expect(i18n.t('common.removeFilter', { label: 'R&D' })).toBe(
    'Remove filter: R&D',
  );
});

it('keeps the language of each instance independent', async () => {
  const firstInstance = createI18n('en');
  const secondInstance = createI18n('en');

  await secondInstance.changeLanguage('hi');

  expect(firstInstance.language).toBe('en');
});

it.each([
  ['en', 0, '0 punches recorded'],
  ['hi', 0, '0 पंच दर्ज हुआ'],
  ['hi', 2, '2 पंच दर्ज हुए'],
  ['bn', 0, '0টি পাঞ্চ রেকর্ড হয়েছে'],
  ['es', 1, '1 marcaje registrado'],
  ['es', 1_000_000, '1000000 marcajes registrados'],
])('selects the %s plural form for count=%d', (language, count, expected) => {
  const i18n = createI18n(language);

  expect(i18n.t('punch.proxy.recorded', { count })).toBe(expected);
});
