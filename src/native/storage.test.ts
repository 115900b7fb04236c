import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('stores and removes items through detached methods', async () => {
  const { getAllKeys, getItem, removeItem, setItem } =
    createStorage('crewmark');
  await setItem('kept', '1');
  await setItem('removed', '2');

  await removeItem('removed');

  expect(await getAllKeys()).toEqual(['kept']);
  expect(await getItem('kept')).toBe('1');
});
