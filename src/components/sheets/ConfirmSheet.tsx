import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Sheet } from './Sheet';
import { useCloseSheet, useOpenSheet } from './SheetProvider';

interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly variant?: ButtonVariant;
  readonly onConfirm: () => void;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
}: Confirmation): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={variant}
        onPress={() => {
          closeSheet();
          onConfirm();
        }}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}

export function useConfirm(): (confirmation: Confirmation) => void {
  const openSheet = useOpenSheet();
  return (confirmation) => openSheet(<ConfirmSheet {...confirmation} />);
}

/** Asks before typed input is discarded. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const openConfirmation = useConfirm();
  return (onConfirm) =>
    openConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm,
    });
}
