import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { expo as appConfig } from '../../../app.json';
import { Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { MenuRow } from '../../components/MenuRow';
import { FormLayout } from '../../components/screen/FormLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { formatDate } from '../../domain/calendar';
import { formatBankAccount } from '../../domain/debts/bank/banks';
import { THEME_PREFERENCES, updateSettings } from '../../domain/ledger/settings';
import { getCurrentTaxYear } from '../../domain/tax/period';
import { getTaxRuleSet } from '../../domain/tax/ruleSets';
import { useCommand } from '../../hooks/useCommand';
import { useLedgerValue } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { BankAccountSheet } from '../payments/BankAccountSheet';
import { TabHeader } from '../shared/TabHeader';
import { DataSection } from './DataSection';
import { ShopNameSheet } from './ShopNameSheet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopName, theme, bankAccount } = useLedgerValue((ledger) => ledger.settings);
  const today = useToday();
  const openSheet = useOpenSheet();
  const { executeCommand } = useCommand();

  const ruleSet = getTaxRuleSet(getCurrentTaxYear(today));
  const ruleVersion = t('settings.taxRules.version', {
    version: ruleSet.version,
    date: formatDate(ruleSet.effectiveFrom),
  });

  return (
    <FormLayout header={<TabHeader title={t('common.tabs.settings')} />}>
      <Card>
        <MenuRow
          icon="storefront-outline"
          tone="info"
          title={t('settings.shopName.title')}
          subtitle={shopName || t('settings.shopName.empty')}
          onPress={() => openSheet(<ShopNameSheet />)}
        />
        <MenuRow
          icon="bank-outline"
          tone="info"
          title={t('collection.bank.title')}
          subtitle={bankAccount ? formatBankAccount(bankAccount) : t('collection.bank.subtitle')}
          onPress={() => openSheet(<BankAccountSheet />)}
        />
      </Card>
      <Field label={t('settings.theme.title')}>
        <SegmentedControl
          label={t('settings.theme.title')}
          values={THEME_PREFERENCES}
          selectedValue={theme}
          onSelect={(value) => executeCommand(updateSettings, { theme: value })}
          getLabel={(value) => t(`settings.theme.${value}`)}
        />
      </Field>
      <DataSection />
      <Card>
        <MenuRow
          icon="scale-balance"
          title={t('settings.taxRules.title')}
          subtitle={
            ruleSet.isVerified
              ? ruleVersion
              : `${ruleVersion}\n${t('settings.taxRules.unverified')}`
          }
        />
      </Card>
      <Caption align="center">
        {t(Platform.OS === 'ios' ? 'settings.lostPhone.ios' : 'settings.lostPhone.android')}
      </Caption>
      <Caption align="center">{t('settings.about', { version: appConfig.version })}</Caption>
    </FormLayout>
  );
}
