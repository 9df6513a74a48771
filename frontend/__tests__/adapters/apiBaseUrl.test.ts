import Constants from 'expo-constants';

import {readApiBaseUrl} from '@/adapters/apiBaseUrl';

jest.mock('expo-constants', () => ({expoConfig: {extra: {}}}));

it('returns an HTTPS URL without its trailing slash', () => {
  Constants.expoConfig.extra.apiUrl = 'https://api.example.com/';

  expect(readApiBaseUrl()).toBe('https://api.example.com');
});

it.each([undefined, 'http://api.example.com'])('refuses apiUrl=%s', apiUrl => {
  Constants.expoConfig.extra.apiUrl = apiUrl;

  expect(readApiBaseUrl).toThrow('MOONWAKE_API_URL');
});
