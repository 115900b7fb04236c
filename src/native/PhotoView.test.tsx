import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PhotoView } from './PhotoView';

jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

it('sends the headers and keeps the photo off the disk', () => {
  const source = {
    uri: 'https://crewmark.example.com/photo',
    headers: { Authorization: 'Bearer token' },
  };

  render(<PhotoView {...source} accessibilityLabel="Punch photo" />);

  expect(Image.mock.lastCall[0]).toMatchObject({
    source,
    cachePolicy: 'memory',
  });
});
