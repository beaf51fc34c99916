import { createServerConfig } from '../../src/config/server';

it('removes spaces and a trailing slash from the address', () => {
  expect(createServerConfig({ serverUrl: ' https://api.example/ ' })).toEqual({
    serverUrl: 'https://api.example',
    authRedirectUrl: 'learnapp://auth',
  });
});

it.each([undefined, '', 'api.example', 'http://api.example', 'https://'])(
  'refuses the address %p in a release',
  serverUrl => {
    expect(() => createServerConfig({ serverUrl })).toThrow(
      'EXPO_PUBLIC_SERVER_URL must be an https:// address',
    );
  },
);

it('accepts HTTP when allowsHttp is set', () => {
  const serverUrl = 'http://localhost:8000';
  expect(createServerConfig({ serverUrl, allowsHttp: true }).serverUrl).toBe(
    'http://localhost:8000',
  );
});
