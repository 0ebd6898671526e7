import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import type { OverviewPreview } from '../../domain/debts/overviewPreview';
import { useTextFit } from '../../theme/TextFit';
import { useColors } from '../../theme/theme';
import { CustomerRowContent } from '../debts/overview/CustomerRowContent';
import { OverviewCard } from '../debts/overview/OverviewCard';
import type { InitialRoute } from './InitialRoute';

interface PreviewScreenProps {
  readonly preview: OverviewPreview;
  /** Asks for a screen to be shown once the ledger is open. */
  readonly onRequestRoute: (route: InitialRoute) => void;
}

/** The overview while a large ledger opens. It has no control that writes. */
export function PreviewScreen({ preview, onRequestRoute }: PreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isShort } = useTextFit();
  const [status, setStatus] = useState<string>(t('preview.opening'));

  function requestRoute(route: InitialRoute, nextStatus: string): void {
    setStatus(nextStatus);
    onRequestRoute(route);
  }

  const header = (
    <>
      <OverviewCard
        totals={preview.totals}
        showsToday={!isShort}
        onOpenDay={(filter) =>
          requestRoute({ name: 'DayEntries', params: { filter } }, t('preview.openingDay'))
        }
      />
      <Column style={[styles.status, isShort && styles.shortStatus]}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        <Caption isCompact aria-live="polite" align="center">
          {status}
        </Caption>
      </Column>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        overline={preview.shopName || t('common.appName')}
        title={t('common.tabs.debts')}
      />
      <ScreenList
        data={preview.rows}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item: row }) => (
          <ListRow
            leading={<Avatar name={row.customer.name} />}
            onPress={() =>
              requestRoute(
                { name: 'CustomerDetail', params: { customerId: row.id } },
                t('preview.openingCustomer', { name: row.customer.name }),
              )
            }
          >
            <CustomerRowContent {...row} today={preview.day} />
          </ListRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The height of the overview's actions, search field and filters, so that the rows do not move.
  status: { minHeight: 189, alignItems: 'center', justifyContent: 'center' },
  // A short overview has no actions.
  shortStatus: { minHeight: 116 },
});
