import { scrubReport } from './scrubReport';

it.each([
  [
    'GET https://example.com/reports?search=Asha failed',
    'GET https://example.com/reports failed',
  ],
  ['Sent Bearer abc.def-123', 'Sent [redacted]'],
  ['Expired eyJhbGciOi.eyJzdWIi.c2lnbmF0dXJl', 'Expired [redacted]'],
  [
    'Cannot read file:///documents/punch-photos/1.jpg',
    'Cannot read [redacted]',
  ],
  ['Cannot decode data:image/jpeg;base64,/9j/4AAQ', 'Cannot decode [redacted]'],
  ['{"newPassword":"two \\" words","type":"in"}', '{"newPassword":[redacted]'],
  ['radius_m=100 lat=0 lng=-77.5', 'radius_m=100 lat=[redacted]'],
  ['No site near 12.9716, -77.5946', 'No site near [redacted], [redacted]'],
])('scrubs the text %s', (message, expected) => {
  expect(scrubReport({ message })).toEqual({ message: expected });
});

it('redacts sensitive keys at any depth', () => {
  const report = {
    extra: [{ refreshToken: 'abc', fix: { lat: 12, accuracyM: 8 } }],
  };

  expect(scrubReport(report)).toEqual({
    extra: [
      { refreshToken: '[redacted]', fix: { lat: '[redacted]', accuracyM: 8 } },
    ],
  });
});

it('keeps what is needed to diagnose an error', () => {
  const report = {
    platform: 'javascript',
    release: 'com.crewmark.app@1.0.0+1',
    frames: [
      {
        filename: 'app:///index.android.bundle',
        function: 'refreshToken',
        colno: 5120,
      },
    ],
  };

  expect(scrubReport(report)).toEqual(report);
});
