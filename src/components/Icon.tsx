import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
