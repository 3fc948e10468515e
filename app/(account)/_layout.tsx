import { Stack } from 'expo-router';

import { selectSettings } from '@/db/selectors/settings';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useDatabaseState, useTables } from '@/hooks/useDatabase';
import { useIncomingFile } from '@/hooks/useIncomingFile';
import { useOpenAccount } from '@/hooks/useOpenAccount';
import { AccountContext } from '@/providers/accountContext';
import { useSessionState } from '@/providers/ServicesProvider';
import { useThemeColors } from '@/theme/useTheme';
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

function AccountStack() {
  const backgroundColor = useThemeColors().background;
  const hasSynced = useDatabaseState((state) => state.lastSyncedAt !== null);
  useAppLanguage(useTables(selectSettings).language);
  useIncomingFile(hasSynced);
  if (!hasSynced) return <FirstSyncScreen />;
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor },
        presentation: MODAL_ROUTES.includes(route.name) ? 'modal' : 'card',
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
