import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { SwipeRow } from '../../../components/SwipeRow';
import type { AccountWording } from '../accountWording';
import { CustomerRowContent } from './CustomerRowContent';

interface AccountRowProps extends ComponentProps<typeof CustomerRowContent> {
  readonly wording: AccountWording;
  readonly id: string;
  readonly onOpen: () => void;
  readonly onAddEntry: (kind: 'debt' | 'payment') => void;
}

/** A tap opens the account, and a swipe starts a debt or a payment. */
export function AccountRow({ id, onOpen, onAddEntry, ...content }: AccountRowProps): ReactElement {
  const { wording, customer } = content;
  return (
    <SwipeRow
      recordId={id}
      leading={<Avatar name={customer.name} />}
      onPress={onOpen}
      leftActions={[
        {
          label: wording.getKindLabel('debt'),
          icon: 'plus',
          color: 'danger',
          onPress: () => onAddEntry('debt'),
        },
      ]}
      rightActions={[
        {
          label: wording.getKindLabel('payment'),
          icon: 'cash-check',
          color: 'success',
          onPress: () => onAddEntry('payment'),
        },
      ]}
    >
      <CustomerRowContent {...content} />
    </SwipeRow>
  );
}
