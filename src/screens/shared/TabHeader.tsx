import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useSetting } from '../../hooks/useLedger';

export function TabHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const shopName = useSetting('shopName');
  return (
    <ScreenHeader overline={shopName || t('common.appName')} title={title} actions={actions} />
  );
}
