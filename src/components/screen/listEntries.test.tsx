import { View } from 'react-native';

import { flattenSections } from './listEntries';

it('marks the first and last item of each section', () => {
  const sections = [
    { key: 'north', title: 'North', items: [1, 2] },
    { key: 'south', items: [3] },
  ];

  expect(flattenSections(sections, String)).toMatchObject([
    { type: 'title', title: 'North' },
    { item: 1, isFirst: true, isLast: false },
    { item: 2, isFirst: false, isLast: true },
    { item: 3, isFirst: true, isLast: true },
  ]);
});

it('does not mark an item as first after a header row', () => {
  const sections = [{ key: 'table', headerRow: <View />, items: [1] }];

  expect(flattenSections(sections, String)).toMatchObject([
    { type: 'headerRow' },
    { item: 1, isFirst: false },
  ]);
});

it('omits a section without items', () => {
  expect(
    flattenSections([{ key: 'north', title: 'North', items: [] }], String),
  ).toEqual([]);
});
