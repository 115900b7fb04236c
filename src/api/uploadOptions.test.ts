import NativeFormData from 'react-native/Libraries/Network/FormData';

import { UPLOAD_OPTIONS } from './uploadOptions';

const PHOTO = {
  uri: 'file:///photos/a.jpg',
  name: 'a.jpg',
  type: 'image/jpeg',
};

function serializeNatively(body) {
  jest
    .spyOn(globalThis, 'FormData')
    .mockImplementationOnce(() => new NativeFormData());
  return UPLOAD_OPTIONS.bodySerializer(body).getParts();
}

it("passes a file to React Native's FormData as a file part", () => {
  expect(serializeNatively({ photo: PHOTO })).toMatchObject([
    { fieldName: 'photo', uri: PHOTO.uri },
  ]);
});

it('keeps zero and false, and leaves out null and undefined', () => {
  const parts = serializeNatively({
    lat: 0,
    locationMocked: false,
    photo: undefined,
    userId: null,
  });

  expect(parts.map(part => part.string)).toEqual(['0', 'false']);
});
