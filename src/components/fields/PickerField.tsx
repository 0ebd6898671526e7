import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, usePillStyles, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  readonly value: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
}

/** Shows the current choice, and opens a sheet or the date picker when pressed. */
export function PickerField({
  value,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = usePillStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={onPress}
        style={[
          styles.pill,
          { gap: 2, paddingRight: 12 },
          Boolean(fieldProps.error) && styles.invalid,
        ]}
      >
        <View style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 8 }}>
          <AppText weight="medium" isCompact>
            {value}
          </AppText>
        </View>
        <Icon name={icon} color="textSecondary" size={20} />
      </Touchable>
    </Field>
  );
}
