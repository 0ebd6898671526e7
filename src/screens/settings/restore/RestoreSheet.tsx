import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { UserFacingError } from '../../../domain/UserFacingError';
import { formatError } from '../../../formatters/formatMessage';
import type { LoadCandidate } from '../../../state/restoreSources';
import { ConfirmRestoreSheet } from './ConfirmRestoreSheet';
import { useValidation } from './useValidation';

interface RestoreSheetProps {
  readonly loadCandidate: LoadCandidate;
  readonly onRestored?: () => void;
}

/** Validates a backup or a snapshot, and then asks whether it should replace all data. */
export function RestoreSheet({ loadCandidate, onRestored }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const validation = useValidation(loadCandidate);

  if (validation.stage === 'valid') {
    return <ConfirmRestoreSheet candidate={validation.result} onRestored={onRestored} />;
  }
  if (validation.stage === 'checking') {
    return (
      <Sheet
        title={t('settings.restore.checking')}
        footer={
          <Button variant="secondary" label={t('settings.restore.cancel')} onPress={closeSheet} />
        }
      >
        <ProgressBar label={t('settings.restore.checking')} progress={validation.progress} />
        <Caption>{t('backup.unchanged')}</Caption>
      </Sheet>
    );
  }

  const { error } = validation;
  const message = formatError(error, 'backup.faults.unreadable');
  const isNewerFormat =
    error instanceof UserFacingError && error.key === 'backup.faults.newerFormat';
  return (
    <Sheet
      title={t(isNewerFormat ? 'backup.newerFormatTitle' : 'backup.invalidTitle')}
      footer={<Button label={t('common.understood')} onPress={closeSheet} />}
    >
      <Notice tone="danger" icon="file-alert-outline" message={message} />
      <AppText color="textSecondary">{t('backup.unchanged')}</AppText>
    </Sheet>
  );
}
