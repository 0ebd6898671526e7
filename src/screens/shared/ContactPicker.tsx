import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/fields/Field';
import { Column, SplitRow } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { formatPhone, normalizePhone } from '../../domain/phone';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ContactResult } from '../../services/Services';

interface ContactPickerProps {
  readonly title: string;
  readonly phone: string;
  readonly onPickName: (name: string) => void;
  readonly onPickPhone: (phone: string) => void;
}

function listPhones(result: ContactResult | null): string[] {
  const phones = result?.status === 'picked' ? result.phones : [];
  return [...new Set(phones.map((phone) => formatPhone(normalizePhone(phone))))].filter(Boolean);
}

/** A section title with the contacts button, and what came of the last pick. */
export function ContactPicker({
  title,
  phone,
  onPickName,
  onPickPhone,
}: ContactPickerProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { runAction } = useAction('common.contacts.failed');
  const [result, setResult] = useState<ContactResult | null>(null);
  const phones = listPhones(result);

  async function pickContact(): Promise<void> {
    const nextResult = await contacts.pickContact();
    setResult(nextResult);
    if (nextResult.status !== 'picked') return;
    if (nextResult.name !== '') onPickName(nextResult.name);
    // A contact without a number clears the field, so an earlier contact's number cannot stay.
    onPickPhone(listPhones(nextResult)[0] ?? '');
  }

  const settingsAction = {
    label: t('common.contacts.openSettings'),
    onPress: () => runAction(contacts.openSystemSettings),
  };
  return (
    <Column gap={4}>
      <SplitRow
        trailing={
          <Button
            variant="link"
            icon="contacts-outline"
            label={t('common.contacts.pick')}
            onPress={() => runAction(pickContact)}
          />
        }
      >
        <SectionTitle>{title}</SectionTitle>
      </SplitRow>
      {result?.status === 'denied' ? (
        <Notice
          tone="warning"
          message={t('common.contacts.denied')}
          actions={result.canAskAgain ? [] : [settingsAction]}
        />
      ) : null}
      {result?.status === 'cancelled' ? <Notice message={t('common.contacts.cancelled')} /> : null}
      {result?.status === 'picked' && phones.length === 0 ? (
        <Notice message={t('common.contacts.noPhone')} />
      ) : null}
      {phones.length > 1 ? (
        <Field label={t('common.contacts.otherPhones')}>
          <ChipGroup
            label={t('common.contacts.otherPhones')}
            values={phones}
            selectedValue={phone}
            onSelect={onPickPhone}
            getLabel={String}
          />
        </Field>
      ) : null}
    </Column>
  );
}
