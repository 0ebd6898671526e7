import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/screen/FormLayout';

export function TimeoutScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLayout>
      <EmptyState title={t('startup.timeoutTitle')} message={t('startup.timeoutMessage')}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </FormLayout>
  );
}
