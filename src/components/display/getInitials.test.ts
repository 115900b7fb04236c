import { getInitials } from './getInitials';

it.each([
  ['Asha Rao', 'AR'],
  ['  maría del carmen álvarez ', 'MÁ'],
  ['E\u0301mile', 'É'],
  ['आशा राव', 'आर'],
  ['মিনা দাস', 'মদ'],
  ['𠮷田 太郎', '𠮷太'],
  ['Ravi - (Nair)', 'RN'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
