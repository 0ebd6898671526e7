import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/screen/FormLayout';
import { useBackup } from '../../hooks/useBackup';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { createBackup, isBackingUp } = useBackup();
  return (
    <FormLayout>
      <EmptyState title={t('startup.crashTitle')} message={t('startup.crashMessage')}>
        <Button
          icon="tray-arrow-up"
          label={t('settings.backup.title')}
          isLoading={isBackingUp}
          onPress={createBackup}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('startup.reopen')}
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </FormLayout>
  );
}
