import { act, renderHook } from '@testing-library/react-native';

import { useSubmitGuard } from '../useSubmitGuard';

test('ignores a submission while another is running', async () => {
  const { result } = await renderHook(useSubmitGuard);
  const submit = jest.fn().mockResolvedValue(false);

  result.current(submit);
  result.current(submit);

  expect(submit).toHaveBeenCalledTimes(1);
});

test('accepts submissions until one has saved', async () => {
  const { result } = await renderHook(useSubmitGuard);
  const submit = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);

  for (let attempt = 0; attempt < 3; attempt++) await act(async () => result.current(submit));

  expect(submit).toHaveBeenCalledTimes(2);
});
