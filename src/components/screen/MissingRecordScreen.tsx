import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FormLayout } from './FormLayout';

export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FormLayout>
      <EmptyState title={title}>
        <Button label={t('common.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </FormLayout>
  );
}
