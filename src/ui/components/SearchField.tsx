import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ placeholder, value, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={20} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
