import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Fill } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { getCustomerBalance } from '../../../domain/debts/balance';
import {
  getRowDebtorId,
  type Debtor,
  type MatchedRow,
} from '../../../domain/debts/paper/matchDebtors';
import { formatPhone } from '../../../domain/phone';
import { formatBalance } from '../../../formatters/debtFormat';
import { useLedger } from '../../../hooks/useLedger';
import { RADII, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

interface DebtorQuestionProps {
  readonly match: MatchedRow;
  readonly onAnswer: (debtorId: string) => void;
}

/** Asks whether a row with a repeated name or phone is the same customer or another one. */
export function DebtorQuestion({ match, onAnswer }: DebtorQuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ledger = useLedger();

  function describeDebtor({ id, phone, rowNumber }: Debtor): string {
    const origin =
      rowNumber === null
        ? t('debts.paper.inLedger', { balance: formatBalance(getCustomerBalance(ledger, id)) })
        : t('debts.paper.inRow', { rowNumber });
    return phone === null ? origin : `${origin}\n${formatPhone(phone)}`;
  }

  const options = [
    ...match.candidates.map((debtor) => ({
      id: debtor.id,
      title: t('debts.paper.sameCustomer', { name: debtor.name }),
      caption: describeDebtor(debtor),
    })),
    { id: getRowDebtorId(match.row), title: t('debts.paper.otherCustomer'), caption: null },
  ];
  const question = t('debts.paper.debtorQuestion');
  return (
    <Column gap={0} role="radiogroup" aria-label={question} style={styles.box}>
      <Caption weight="semiBold" color={match.debtorId === null ? 'warning' : 'textSecondary'}>
        {question}
      </Caption>
      {options.map(({ id, title, caption }) => {
        const isSelected = id === match.debtorId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onAnswer(id)}
            style={styles.option}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <Fill>
              <AppText variant="label">{title}</AppText>
              {caption ? <Caption>{caption}</Caption> : null}
            </Fill>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 2,
    borderRadius: RADII.totals,
    backgroundColor: colors.inputBackground,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
  },
}));
