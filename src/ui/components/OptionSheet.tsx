import Check from 'lucide-react-native/icons/check';

import { playHaptic } from '@/services/device/haptics';

import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of several values, then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon icon={Check} />}
            onPress={() => {
              playHaptic('selection');
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
