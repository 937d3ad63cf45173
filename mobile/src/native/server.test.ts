import { resolveServerUrl } from './server';

test('prefers the configured URL, without its trailing slash', () => {
  expect(resolveServerUrl('https://api.example.com/', '10.0.0.5:8081')).toBe(
    'https://api.example.com',
  );
});

test('a development build defaults to the host of Metro', () => {
  expect(resolveServerUrl(undefined, '10.0.0.5:8081')).toBe('http://10.0.0.5:8080');
});

test('a release build without a URL names the missing variable', () => {
  expect(() => resolveServerUrl(undefined, undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
