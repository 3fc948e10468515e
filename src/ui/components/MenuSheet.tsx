import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** A list of actions. It closes before the chosen one runs. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'text'}
            subtitle={description}
            leading={<Icon icon={icon} color={isDestructive ? 'error' : 'text'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
