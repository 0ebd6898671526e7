import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { WrapRow } from '../../../components/layout';
import type { AccountWording } from '../accountWording';

interface EntryButtonsProps {
  readonly wording: AccountWording;
  readonly onPress: (kind: 'debt' | 'payment') => void;
}

export function EntryButtons({ wording, onPress }: EntryButtonsProps): ReactElement {
  return (
    <WrapRow gap={12}>
      <Button
        isExpanded
        variant="danger"
        icon="plus"
        label={wording.getKindLabel('debt')}
        onPress={() => onPress('debt')}
      />
      <Button
        isExpanded
        variant="success"
        icon="cash-check"
        label={wording.getKindLabel('payment')}
        onPress={() => onPress('payment')}
      />
    </WrapRow>
  );
}
