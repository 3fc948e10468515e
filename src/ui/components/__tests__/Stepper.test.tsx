import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '@/i18n';

import { Stepper } from '../Stepper';

jest.useFakeTimers();

test('announces the new value after a step', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await render(<Stepper label="Count" value={999} min={0} max={2000} onChange={jest.fn()} />);

  await fireEvent.press(screen.getByLabelText('Increase Count'));

  expect(announce).toHaveBeenCalledWith('1,000');
});
