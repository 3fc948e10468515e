import { render, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import * as z from 'zod';

import { InputSheet } from '../InputSheet';
import { Overlay } from '../Overlay';
import { SwitchRow } from '../SwitchRow';

test('an input sheet focuses its field by command, which selects the text', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <InputSheet
        title="Count"
        initialText="500"
        schema={z.string()}
        onSubmit={jest.fn()}
        onClose={jest.fn()}
      />
    </SafeAreaInsetsContext>,
  );

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  expect(screen.getByDisplayValue('500')).not.toHaveProp('autoFocus');
});

test('an overlay dismisses the keyboard on iOS only', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await render(<Overlay label="Camera" onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a switch has the label that native screen readers use', async () => {
  await render(<SwitchRow title="In plan" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('In plan')).toHaveProp('accessibilityLabel', 'In plan');
});
