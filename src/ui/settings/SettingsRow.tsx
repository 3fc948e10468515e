import { useLayout } from '@/hooks/useLayout';

import { Icon, type IconComponent } from '../components/Icon';
import { ListRow, type ListRowProps } from '../components/ListRow';

export function SettingsRow({ icon, ...props }: ListRowProps & { icon: IconComponent }) {
  const { subtitle, trailing } = props;
  const hasValueBelow = useLayout().hasLargeText && typeof trailing === 'string' && !subtitle;
  return (
    <ListRow
      leading={<Icon icon={icon} color="textSecondary" />}
      hasChevron={props.onPress !== undefined}
      {...props}
      {...(hasValueBelow && { subtitle: trailing, trailing: null })}
    />
  );
}
