import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../theme/theme';

/** The drawing of the app icon, as in assets/icon.svg. */
export function NotebookDrawing({ hasBackdrop = true }: { hasBackdrop?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={168} height={126} viewBox="0 0 168 126">
      {hasBackdrop ? (
        <Ellipse cx={84} cy={66} rx={82} ry={56} fill={colors.infoBackground} />
      ) : null}
      <G transform="rotate(-6 84 62)">
        <Rect x={46} y={14} width={68} height={96} rx={10} fill={colors.summaryStart} />
        <Rect
          x={57}
          y={13}
          width={66}
          height={94}
          rx={9}
          fill={colors.paper}
          stroke={colors.summaryStart}
          strokeWidth={3}
        />
        <Path
          d="M71 38h38M71 54h38M71 70h22"
          stroke={colors.paperLine}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <Circle cx={124} cy={90} r={20} fill={colors.coin} />
      <G stroke={colors.onCoin} strokeWidth={2.6} strokeLinecap="round" fill="none">
        <Circle cx={123} cy={90.5} r={4.6} />
        <Path d="M127.8 79.5v15.6M123.5 82.4h7.5M118 100h11" />
      </G>
    </Svg>
  );
}
