import { useTranslation } from 'react-i18next';

import type { Order } from '../../../domain/orders/types';
import { formatCourierText } from '../../../formatters/orderText';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLedger } from '../../../hooks/useLedger';

export function useCopyCourierText(order: Order): () => void {
  const { t } = useTranslation();
  const ledger = useLedger();
  const copyText = useCopyText();
  return () => copyText(formatCourierText(ledger, [order]), t('orders.detail.copied'));
}
