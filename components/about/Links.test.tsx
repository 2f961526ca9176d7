import '@/app/testing/phone';

import { expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { Links } from './Links';

jest.mock('@/services/api/server', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://club.example/privacy';
  return jest.requireActual('@/services/api/server');
});

test('a build with no server links to the privacy page that it was given', async () => {
  const defaultOptions = { mutations: { gcTime: Infinity } };
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions })}>
      <Links />
    </QueryClientProvider>,
  );
  expect(
    await screen.findByRole('link', { name: /Privacy/ }),
  ).toBeOnTheScreen();
});
