import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useRestoreFromFile } from './useRestoreFromFile';

/** Leads the owner of a new phone from the empty ledger to her backup file. */
export function RestoreLink(): ReactElement {
  const { t } = useTranslation();
  const restoreFromFile = useRestoreFromFile();
  return <Button variant="link" label={t('settings.restore.link')} onPress={restoreFromFile} />;
}
