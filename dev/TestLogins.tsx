import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { openDatabase } from '@/db/database';
import { createAccountStorage } from '@/db/storage';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import type { ApiClient } from '@/services/api/client';
import { synchronise } from '@/services/sync/synchronise';
import { RowGroup } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import { createMemoryStorage } from './memoryStorage';
import { seedDemoAccount } from './sampleData/demoAccount';
import { createSessionClient, signInTestUser } from './testUsers';

const DEMO_EMAIL = 'demo@example.com';

const TEST_LOGINS = [
  { email: DEMO_EMAIL, description: 'SVIP, with stock, patterns and history' },
  { email: 'free@example.com', description: 'Free, empty' },
];

/** Fills the account through the API, as another device would, unless it already has records. */
async function prepareDemoAccount(client: ApiClient): Promise<void> {
  const storage = createAccountStorage(createMemoryStorage(), 'demo');
  const database = await openDatabase({ storage, createId: randomUUID, getNow: () => new Date() });
  await synchronise(database, client);
  if (database.getAllRecords().length > 0) return;
  await client.put('/dev/entitlement', { tier: 'svip', period: 'lifetime', expiresAt: null });
  seedDemoAccount(database);
  await synchronise(database, client);
}

export function TestLogins() {
  const { apiUrl, sessionManager } = useServices();
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);

  async function signIn(email: string) {
    if (pendingEmail) return;
    setPendingEmail(email);
    try {
      const { publicClient } = sessionManager;
      const session = await signInTestUser(publicClient, email);
      if (email === DEMO_EMAIL)
        await prepareDemoAccount(createSessionClient(publicClient, session));
      await sessionManager.saveSession(session);
    } catch (error) {
      showToast({ tone: 'error', message: `Sign-in at ${apiUrl} failed. ${String(error)}` });
      setPendingEmail(null);
    }
  }

  return (
    <Section title="Test logins">
      <RowGroup>
        {TEST_LOGINS.map(({ email, description }) => (
          <ListRow
            key={email}
            title={email}
            subtitle={email === pendingEmail ? 'Signing in…' : description}
            hasChevron
            onPress={() => signIn(email)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
