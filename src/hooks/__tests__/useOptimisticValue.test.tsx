import { act, renderHook } from '@testing-library/react-native';

import { useOptimisticValue } from '../useOptimisticValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function changeValueTwice() {
  const onChange = jest.fn();
  const { result } = await renderHook(() => useOptimisticValue<number>(0, onChange));
  await act(() => result.current[1](1));
  await act(() => result.current[1](2));
  return { onChange, getShownValue: () => result.current[0] };
}

test('shows the latest value before it is applied', async () => {
  const { onChange, getShownValue } = await changeValueTwice();
  expect(getShownValue()).toBe(2);
  expect(onChange).not.toHaveBeenCalled();
});

test('applies every change in order', async () => {
  const { onChange } = await changeValueTwice();
  await act(() => jest.runAllTimers());
  expect(onChange.mock.calls).toEqual([[1], [2]]);
});

test('returns to the given value if the change is not taken', async () => {
  const { getShownValue } = await changeValueTwice();
  await act(() => jest.runAllTimers());
  expect(getShownValue()).toBe(0);
});
