import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextFit } from '../../theme/TextFit';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PillInput } from './PillInput';

interface SearchFieldProps {
  readonly label: string;
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
  readonly onFocusChange?: (isFocused: boolean) => void;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  onFocusChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useTextFit();
  const clearButton = (
    <View style={{ marginRight: -12 }}>
      <IconButton
        variant="plain"
        icon="close-circle"
        label={t('common.search.clear')}
        onPress={() => onChangeQuery('')}
      />
    </View>
  );
  return (
    <PillInput
      role="searchbox"
      aria-label={label}
      placeholder={isNarrow ? t('common.search.placeholder') : label}
      value={query}
      onChangeText={onChangeQuery}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      enterKeyHint="search"
      autoCapitalize="none"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={query === '' ? null : clearButton}
    />
  );
}
