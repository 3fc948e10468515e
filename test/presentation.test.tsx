import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { lightColors } from '@/theme/tokens';

import { createCachedAccount, renderApp } from './renderApp';

async function openRoute(path: string) {
  await createCachedAccount();
  await renderApp(path);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
}

function listNativeProps(...types: string[]) {
  return screen.container.queryAll((node) => types.includes(node.type)).map((node) => node.props);
}

const getTopScreenProps = () => listNativeProps('RNSScreen', 'RNSModalScreen').at(-1);

test('presents a screen above an open modal as a modal', async () => {
  await openRoute('/stock/add');

  await act(() => router.push('/project/import'));

  expect(getTopScreenProps()?.stackPresentation).toBe('fullScreenModal');
});

test('pushes a screen that replaces a modal', async () => {
  await openRoute('/stock/add');

  await act(() => router.replace('/project/import'));

  expect(getTopScreenProps()?.stackPresentation).toBe('push');
});

test.each(['pattern', 'photo'])('limits the back swipe to the edge of %s', async (name) => {
  await openRoute(`/project/unknown/${name}`);

  expect(getTopScreenProps()?.fullScreenSwipeEnabled).toBe('false');
});

test('paints the theme’s background behind every stack', async () => {
  await openRoute('/');

  const colors = listNativeProps('RNSScreenStack').map(
    (props) => props.nativeContainerBackgroundColor,
  );

  expect(new Set(colors)).toEqual(new Set([lightColors.background]));
});
