import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { TotalsBox, TotalsLine } from '../../components/TotalsBox';
import { formatDate, getDay } from '../../domain/calendar';
import { COLLECTION_NAMES } from '../../domain/ledger/collections';
import { countRecords } from '../../domain/ledger/records';
import type { Ledger } from '../../domain/ledger/types';
import { formatInteger } from '../../domain/money';
import { useAppData } from '../../hooks/useLedger';
import { findRecoveryCandidate } from '../../state/restoreSources';
import { CandidateRow } from '../settings/restore/CandidateRow';
import { ConfirmRestoreSheet } from '../settings/restore/ConfirmRestoreSheet';
import { useValidation } from '../settings/restore/useValidation';

function RecordCounts({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const names = COLLECTION_NAMES.filter((name) => name === 'customers' || ledger[name].size > 0);
  return (
    <TotalsBox>
      {names.map((name) => (
        <TotalsLine
          key={name}
          label={t(`collections.${name}.label`)}
          value={formatInteger(countRecords(ledger[name]))}
        />
      ))}
    </TotalsBox>
  );
}

/** Finds the ledger that was in use, and shows its time, kind and counts. */
export function RecoveryOffer({ onRestored }: { onRestored: () => void }): ReactElement {
  const { t } = useTranslation();
  const data = useAppData();
  const openSheet = useOpenSheet();
  const search = useValidation((options) => findRecoveryCandidate(data, options));

  if (search.stage === 'checking') {
    return (
      <Card>
        <Caption>{t('startup.searching')}</Caption>
        <ProgressBar label={t('startup.searching')} progress={search.progress} />
      </Card>
    );
  }
  if (search.stage === 'invalid') {
    return <Notice tone="warning" message={t('settings.snapshots.failed')} />;
  }
  const candidate = search.result;
  if (candidate === null) return <Notice tone="warning" message={t('startup.noSnapshot')} />;

  const { exportedAt, ledger } = candidate;
  return (
    <Card gap={12}>
      <CandidateRow candidate={candidate} />
      <Button
        label={
          exportedAt
            ? t('startup.useSnapshot', { date: formatDate(getDay(exportedAt)) })
            : t('startup.useRemains')
        }
        onPress={() =>
          openSheet(<ConfirmRestoreSheet candidate={candidate} onRestored={onRestored} />)
        }
      />
      <RecordCounts ledger={ledger} />
    </Card>
  );
}
