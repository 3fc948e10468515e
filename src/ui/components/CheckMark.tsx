import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';

/** The box of a checkbox. The row that holds it carries the role and the touch target. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={18} color="textInverse" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
}));
