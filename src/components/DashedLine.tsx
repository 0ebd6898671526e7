import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';

/** Drawn as SVG, because iOS does not draw a one-sided dashed border. */
export function DashedLine({ color = 'strongBorder' }: { color?: ColorName }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1="0" y1="1" x2="100%" y2="1" stroke={useColors()[color]} strokeDasharray="4 3" />
    </Svg>
  );
}
