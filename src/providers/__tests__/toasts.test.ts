import { bindToastToScreen, showToast, useToastStore } from '../toasts';

jest.mock('react-native', () => ({ AccessibilityInfo: { announceForAccessibility: jest.fn() } }));
jest.mock('@/services/device/haptics', () => ({ playHaptic: jest.fn() }));
jest.useFakeTimers();

const getMessage = () => useToastStore.getState().toast?.message;

function displayToast(durationMs: number) {
  const toast = { message: 'Saved' };
  showToast(toast);
  const blurScreen = bindToastToScreen(toast);
  jest.advanceTimersByTime(durationMs);
  return blurScreen;
}

test('a toast is hidden when its screen loses focus', () => {
  const blurScreen = displayToast(1000);
  blurScreen();
  expect(getMessage()).toBeUndefined();
});

test('a toast raised while its screen closes remains for the next screen', () => {
  const blurScreen = displayToast(100);
  blurScreen();
  expect(getMessage()).toBe('Saved');
});

test('a newer toast is not hidden with the one that it replaced', () => {
  const blurScreen = displayToast(1000);
  showToast({ message: 'Deleted' });
  blurScreen();
  expect(getMessage()).toBe('Deleted');
});
