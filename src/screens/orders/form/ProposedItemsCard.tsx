import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Caption, SectionTitle } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Fill, SplitRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../domain/money';
import type { ProposedItem } from '../../../domain/orders/messages/proposeItems';
import { formatItem } from '../../../formatters/orderText';
import { TOUCH_TARGET_SIZE } from '../../../theme/metrics';

interface ProposedItemsCardProps {
  readonly items: readonly ProposedItem[];
  readonly onConfirm: (items: readonly ProposedItem[]) => void;
  readonly onDismiss: () => void;
}

/** The products that a pasted message names. None enters the order until the owner confirms. */
export function ProposedItemsCard({
  items,
  onConfirm,
  onDismiss,
}: ProposedItemsCardProps): ReactElement {
  const { t } = useTranslation();
  const [toggledItems, setToggledItems] = useState<readonly ProposedItem[]>([]);
  const checkedItems = items.filter((item) => item.isCertain !== toggledItems.includes(item));

  function toggleItem(item: ProposedItem): void {
    const otherItems = toggledItems.filter((toggledItem) => toggledItem !== item);
    setToggledItems(toggledItems.includes(item) ? otherItems : [...otherItems, item]);
  }

  return (
    <Card gap={4} highlight="primary" style={styles.card}>
      <SplitRow
        trailing={
          <Button variant="link" label={t('orders.form.proposals.dismiss')} onPress={onDismiss} />
        }
      >
        <SectionTitle>{t('orders.form.proposals.title')}</SectionTitle>
      </SplitRow>
      {items.map((item) => {
        const isChecked = checkedItems.includes(item);
        return (
          <Touchable
            key={item.productName}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => toggleItem(item)}
            style={styles.row}
          >
            <Icon
              name={isChecked ? 'check-circle' : 'circle-outline'}
              color={isChecked ? 'primary' : 'textSecondary'}
            />
            <Fill>
              <AppText weight="medium">{formatItem(item)}</AppText>
              <Caption>
                {t('orders.form.proposals.price', { amount: formatMoney(item.unitPrice) })}
              </Caption>
            </Fill>
          </Touchable>
        );
      })}
      <Button
        variant="tinted"
        icon="plus"
        isDisabled={checkedItems.length === 0}
        label={t(
          checkedItems.length === 0
            ? 'orders.form.proposals.addEmpty'
            : 'orders.form.proposals.add',
          { itemCount: checkedItems.length },
        )}
        onPress={() => onConfirm(checkedItems)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: 6,
  },
});
