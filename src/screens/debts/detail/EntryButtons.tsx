import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { WrapRow } from '../../../components/layout';
import type { AccountWording } from '../accountWording';

const BUTTONS = [
  { kind: 'debt', variant: 'danger', icon: 'plus' },
  { kind: 'payment', variant: 'success', icon: 'cash-check' },
] as const;

interface EntryButtonsProps {
  readonly wording: AccountWording;
  readonly onPress: (kind: 'debt' | 'payment') => void;
}

export function EntryButtons({ wording, onPress }: EntryButtonsProps): ReactElement {
  return (
    <WrapRow gap={12}>
      {BUTTONS.map(({ kind, ...look }) => (
        <Button
          key={kind}
          isExpanded
          {...look}
          label={wording.getKindLabel(kind)}
          onPress={() => onPress(kind)}
        />
      ))}
    </WrapRow>
  );
}
