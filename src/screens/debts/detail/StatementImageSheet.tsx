import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DashedLine } from '../../../components/DashedLine';
import { SplitRow } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import { TotalsLine } from '../../../components/TotalsBox';
import { formatDate, getDay } from '../../../domain/calendar';
import { keepLatestLines, type Statement } from '../../../domain/debts/reports/statement';
import { getEntryKind } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { formatBalance, formatSignedAmount } from '../../../formatters/debtFormat';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { ImageCard } from '../../payments/ImageCard';

/** Chat apps shrink a taller image until it cannot be read. */
const MAX_LINE_COUNT = 30;

interface StatementImageSheetProps {
  readonly statement: Statement;
  readonly customerName: string;
}

export function StatementImageSheet({
  statement,
  customerName,
}: StatementImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { shareImage, isSharing } = useSharing();
  const card = useRef<View>(null);
  const { openingBalance, lines, closingBalance } = keepLatestLines(statement, MAX_LINE_COUNT);

  return (
    <Sheet
      title={t('collection.statement.imageTitle')}
      footer={
        <Button
          icon="share-variant"
          label={t('collection.reminder.sendImage')}
          isLoading={isSharing}
          onPress={() => shareImage(`sao-ke-${today}.png`, card.current)}
        />
      }
    >
      {lines.length < statement.lines.length ? (
        <Notice message={t('collection.statement.imageLimit', { lineCount: MAX_LINE_COUNT })} />
      ) : null}
      <ImageCard ref={card}>
        <Caption isCompact align="center">
          {t('collection.statement.textTitle', { name: customerName, date: formatDate(today) })}
        </Caption>
        <TotalsLine label={t('collection.statement.opening')} value={formatMoney(openingBalance)} />
        <DashedLine color="strongBorder" />
        {lines.map(({ entry }) => (
          <SplitRow
            isCompact
            key={entry.id}
            trailing={
              <AmountText variant="label" color={entry.type === 'payment' ? 'success' : 'text'}>
                {formatSignedAmount(entry)}
              </AmountText>
            }
          >
            <AppText isCompact variant="label" weight="regular">
              {`${formatDate(getDay(entry.occurredAt))} ${t(`debts.kinds.${getEntryKind(entry)}`)}`}
            </AppText>
            {entry.note === '' ? null : (
              <Caption isCompact numberOfLines={2}>
                {entry.note}
              </Caption>
            )}
          </SplitRow>
        ))}
        <DashedLine color="strongBorder" />
        <TotalsLine
          isStrong
          label={t('collection.statement.closing')}
          value={formatMoney(closingBalance)}
        />
        {closingBalance > 0 ? null : (
          <Caption isCompact align="right">
            {formatBalance(closingBalance)}
          </Caption>
        )}
      </ImageCard>
    </Sheet>
  );
}
