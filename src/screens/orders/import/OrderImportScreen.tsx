import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DashedLine } from '../../../components/DashedLine';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { MARKETPLACE_CHANNELS, type MarketplaceChannel } from '../../../domain/marketplace/types';
import { ChannelBadge } from '../badges';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import type { ImportProgress } from './previewImport';
import { usePlatformFiles } from './usePlatformFiles';

function InstructionsCard({ channel }: { channel: MarketplaceChannel }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap={10}>
      <Row>
        <ChannelBadge channel={channel} />
      </Row>
      <Column gap={2}>
        <AppText variant="label" weight="semiBold">
          {t('orderImport.orderFile')}
        </AppText>
        <Caption>{t(`orderImport.instructions.${channel}`)}</Caption>
      </Column>
      <DashedLine />
      <Column gap={2}>
        <AppText variant="label" weight="semiBold">
          {t('orderImport.incomeFile')}
        </AppText>
        <Caption>{t(`orderImport.incomeInstructions.${channel}`)}</Caption>
      </Column>
    </Card>
  );
}

function ReadingStatus({ progress, fileNumber, fileCount }: ImportProgress): ReactElement {
  const { t } = useTranslation();
  const readingLabel =
    fileCount === 1
      ? t('orderImport.reading')
      : t('orderImport.readingFile', { fileNumber, fileCount });
  const label = fileNumber === null ? t('orderImport.planning') : readingLabel;
  return (
    <Column gap={8}>
      <AppText variant="label" align="center" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </Column>
  );
}

export function OrderImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, pickFiles, cancelReading } = usePlatformFiles();
  if (state.stage === 'preview')
    return <ImportPreviewScreen preview={state.preview} onPickFiles={pickFiles} />;

  const footer =
    state.stage === 'reading' ? (
      <>
        <ReadingStatus {...state} />
        <Button variant="secondary" label={t('orderImport.stop')} onPress={cancelReading} />
      </>
    ) : (
      <Button icon="file-outline" label={t('orderImport.pick')} onPress={pickFiles} />
    );
  return (
    <FormLayout header={<BackHeader title={t('orderImport.title')} />} footer={footer}>
      {state.stage === 'failed' ? (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('orderImport.failedTitle')}
          message={state.message}
        >
          {state.fileName === null ? null : (
            <Notice
              tone="warning"
              icon="file-outline"
              message={t('orderImport.failedFile', { fileName: state.fileName })}
            />
          )}
        </EmptyState>
      ) : (
        <AppText color="textSecondary">{t('orderImport.intro')}</AppText>
      )}
      {MARKETPLACE_CHANNELS.map((channel) => (
        <InstructionsCard key={channel} channel={channel} />
      ))}
      <Caption>{t('orderImport.note')}</Caption>
    </FormLayout>
  );
}
