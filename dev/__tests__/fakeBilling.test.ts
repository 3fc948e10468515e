import { getCurrentTier } from '@/core/entitlement';
import { createTestDevice, TEST_EMAIL } from '@test/testDevice';

import { createFakeBilling } from '../fakeBilling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createTestBilling(email: string) {
  const { api, client } = await createTestDevice();
  api.overrides['/dev/entitlement'] = (_handleRequest, { data }) => {
    api.getAccount(TEST_EMAIL).entitlement = JSON.parse(data);
    return { status: 200, data };
  };
  return createFakeBilling(client, async () => email);
}

test.each([
  { email: 'free@example.com', status: 'purchased', tier: 'vip', laterTier: 'vip' },
  { email: 'cancel@example.com', status: 'cancelled', tier: 'free', laterTier: 'free' },
  { email: 'pending@example.com', status: 'pending', tier: 'free', laterTier: 'vip' },
  { email: 'expire@example.com', status: 'purchased', tier: 'vip', laterTier: 'free' },
])(
  'a purchase by $email gives $tier, and $laterTier after 30 s',
  async ({ email, ...expected }) => {
    const billing = await createTestBilling(email);
    const readTier = async () => getCurrentTier(await billing.getEntitlement(), new Date());

    const { status } = await billing.purchase('vip', 'month');
    const tier = await readTier();
    jest.advanceTimersByTime(30_000);

    expect({ status, tier, laterTier: await readTier() }).toEqual(expected);
  },
);

test('a purchase by fail@example.com fails', async () => {
  const billing = await createTestBilling('fail@example.com');

  await expect(billing.purchase('vip', 'month')).rejects.toThrow('store failure');
});
