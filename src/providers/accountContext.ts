import type { Account } from '@/services/account';

import { createRequiredContext } from './createRequiredContext';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
