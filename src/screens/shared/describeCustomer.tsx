import { Avatar } from '../../components/Avatar';
import type { MenuRowProps } from '../../components/MenuRow';
import { getCustomerBalance } from '../../domain/debts/balance';
import type { Customer } from '../../domain/debts/types';
import type { Ledger } from '../../domain/ledger/types';
import { formatPhone } from '../../domain/phone';
import { formatBalance } from '../../formatters/debtFormat';

/** Returns the content of a picker row, with enough to distinguish customers of one name. */
export function describeCustomer(ledger: Ledger, { id, name, phone }: Customer): MenuRowProps {
  const details = [formatPhone(phone ?? ''), formatBalance(getCustomerBalance(ledger, id))];
  return {
    leading: <Avatar name={name} />,
    title: name,
    subtitle: details.filter(Boolean).join(' · '),
  };
}
