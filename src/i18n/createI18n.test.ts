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
