import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ChannelBadge } from '../badges';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { useOrderFile } from './useOrderFile';

const MARKETPLACES = ['shopee', 'tiktok'] as const;

export function OrderImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, pickFile } = useOrderFile();
  if (state.stage === 'preview')
    return <ImportPreviewScreen preview={state.preview} onPickFile={pickFile} />;

  const isReading = state.stage === 'reading';
  const footer = (
    <>
      {isReading ? (
        <ProgressBar label={t('orderImport.reading')} progress={state.progress} />
      ) : null}
      <Button
        icon="file-outline"
        label={t(isReading ? 'orderImport.reading' : 'orderImport.pick')}
        isLoading={isReading}
        onPress={pickFile}
      />
    </>
  );
  return (
    <FormLayout header={<BackHeader title={t('orderImport.title')} />} footer={footer}>
      {state.stage === 'failed' ? (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('orderImport.failedTitle')}
          message={state.message}
        />
      ) : (
        <AppText color="textSecondary">{t('orderImport.intro')}</AppText>
      )}
      {MARKETPLACES.map((channel) => (
        <Card key={channel}>
          <ChannelBadge channel={channel} />
          <AppText>{t(`orderImport.instructions.${channel}`)}</AppText>
        </Card>
      ))}
      <Caption>{t('orderImport.note')}</Caption>
    </FormLayout>
  );
}
