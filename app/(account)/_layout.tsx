import { Stack, useRootNavigationState, type NavigationState } from 'expo-router';

import { selectSettings } from '@/db/selectors/settings';
import { useOpenAccount } from '@/hooks/account/useOpenAccount';
import { useIncomingFile } from '@/hooks/sharing/useIncomingFile';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useDatabaseState, useTables } from '@/hooks/useDatabase';
import { AccountContext } from '@/providers/accountContext';
import { useSessionState } from '@/providers/ServicesProvider';
import { renderDeferredContent } from '@/ui/components/DeferredContent';
import { LoadingState } from '@/ui/components/LoadingState';
import { FirstSyncScreen } from '@/ui/sync/FirstSyncScreen';

/** A screen that a link opens gets the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_ROUTES = [
  'colour/[id]/edit',
  'colour/new',
  'paywall',
  'project/[id]/colour-list',
  'project/[id]/complete',
  'project/[id]/share',
  'project/[id]/similar',
  'purchase',
  'stock/add',
  'stock/import',
];

/** From iOS 26 a swipe anywhere goes back, which would take over a pan to the right on these. */
const PANNABLE_ROUTES = ['project/[id]/pattern', 'project/[id]/photo'];

type NestedState = NavigationState['routes'][number]['state'];

function isAboveModal(routeKey: string | undefined, state: NestedState): boolean {
  const routes = state?.routes ?? [];
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  if (routeIndex < 0) return routes.some((route) => isAboveModal(routeKey, route.state));
  return routes.slice(0, routeIndex).some(({ name }) => MODAL_ROUTES.includes(name));
}

function getPresentation(route: { key?: string; name: string }, rootState: NestedState) {
  if (MODAL_ROUTES.includes(route.name)) return 'modal';
  // An incoming file or a toast's action can open a screen, and iOS pushes a card behind a modal.
  return isAboveModal(route.key, rootState) ? 'fullScreenModal' : 'card';
}

function AccountStack() {
  const rootState = useRootNavigationState();
  const hasSynced = useDatabaseState((state) => state.lastSyncedAt !== null);
  useAppLanguage(useTables(selectSettings).language);
  useIncomingFile(hasSynced);
  if (!hasSynced) return <FirstSyncScreen />;
  return (
    <Stack
      screenLayout={renderDeferredContent}
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: getPresentation(route, rootState),
        fullScreenGestureEnabled: PANNABLE_ROUTES.includes(route.name) ? false : undefined,
      })}
    />
  );
}

function OpenAccount({ userId }: { userId: string }) {
  const account = useOpenAccount(userId);
  if (!account) return <LoadingState />;
  return (
    <AccountContext value={account}>
      <AccountStack />
    </AccountContext>
  );
}

export default function AccountLayout() {
  const userId = useSessionState((state) => state.session?.user.id);
  return userId === undefined ? null : <OpenAccount key={userId} userId={userId} />;
}
