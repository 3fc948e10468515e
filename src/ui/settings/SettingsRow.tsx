import { Icon, type IconComponent } from '../components/Icon';
import { ListRow, type ListRowProps } from '../components/ListRow';

export function SettingsRow({ icon, ...props }: ListRowProps & { icon: IconComponent }) {
  return (
    <ListRow
      leading={<Icon icon={icon} color="textSecondary" />}
      hasChevron={props.onPress !== undefined}
      {...props}
    />
  );
}
