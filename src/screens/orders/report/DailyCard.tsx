import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption, SectionTitle } from '../../../components/AppText';
import { Dot } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DashedLine } from '../../../components/DashedLine';
import { Column, Fill, Row, SplitRow, WrapRow } from '../../../components/layout';
import { formatDate } from '../../../domain/calendar';
import { formatInteger, formatMoney } from '../../../domain/money';
import type { MonthReport } from '../../../domain/orders/orderReport';
import { CHANNELS, type Channel } from '../../../domain/orders/types';
import { createStylesHook, useColors } from '../../../theme/theme';
import { CHANNEL_COLORS } from '../badges';

type Days = MonthReport['days'];

const PLOT_HEIGHT = 132;
const DAYS_PER_LABEL = 7;
const COLLAPSED_DAY_COUNT = 3;

function ChannelLabel({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      <Dot color={CHANNEL_COLORS[channel]} />
      <Caption isCompact>{t(`orders.channels.${channel}`)}</Caption>
    </Row>
  );
}

/** One bar for each day, stacked by channel. */
function DailyChart({ days }: { days: Days }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const maxRevenue = Math.max(...days.map(({ revenue }) => revenue));
  const labelIndexes = days
    .map((_, index) => index)
    .filter((index) => index % DAYS_PER_LABEL === 0);
  return (
    <View aria-hidden>
      <Caption isCompact>{formatMoney(maxRevenue)}</Caption>
      <DashedLine />
      <Row gap={2} style={styles.plot}>
        {days.map(({ day, channels }) => (
          <Fill key={day} style={styles.bar}>
            {CHANNELS.flatMap((name) => channels.filter(({ channel }) => channel === name)).map(
              ({ channel, revenue }) => (
                <View
                  key={channel}
                  style={{
                    height: (revenue / (maxRevenue || 1)) * PLOT_HEIGHT,
                    backgroundColor: colors[CHANNEL_COLORS[channel]],
                  }}
                />
              ),
            )}
          </Fill>
        ))}
      </Row>
      <View style={styles.axis}>
        {labelIndexes.map((index) => (
          <Caption
            key={index}
            variant="badge"
            weight="regular"
            align="center"
            allowFontScaling={false}
            style={[styles.axisLabel, { left: `${((index + 0.5) / days.length) * 100}%` }]}
          >
            {index + 1}
          </Caption>
        ))}
      </View>
    </View>
  );
}

function DayRow({ day, orderCount, revenue, channels }: Days[number]): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={2} accessible role="group" style={useStyles().dayRow}>
      <SplitRow
        isCompact
        trailing={
          <AmountText variant="label" weight="semiBold">
            {formatMoney(revenue)}
          </AmountText>
        }
      >
        <AppText isCompact variant="label">
          {t('orders.report.dayOrders', {
            date: formatDate(day).slice(0, 5),
            orderCount: formatInteger(orderCount),
          })}
        </AppText>
      </SplitRow>
      {channels.map((share) => (
        <SplitRow
          key={share.channel}
          isCompact
          trailing={
            channels.length > 1 ? (
              <AmountText variant="caption" color="textSecondary">
                {formatMoney(share.revenue)}
              </AmountText>
            ) : null
          }
        >
          <ChannelLabel channel={share.channel} />
        </SplitRow>
      ))}
    </Column>
  );
}

export function DailyCard({ report: { days, channels } }: { report: MonthReport }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const salesDays = days.filter(({ orderCount }) => orderCount > 0).reverse();
  return (
    <Card gap={10}>
      <SectionTitle>{t('orders.report.byDay')}</SectionTitle>
      <DailyChart days={days} />
      <WrapRow aria-hidden gap={12} style={{ rowGap: 2 }}>
        {channels.map(({ channel }) => (
          <ChannelLabel key={channel} channel={channel} />
        ))}
      </WrapRow>
      {(isExpanded ? salesDays : salesDays.slice(0, COLLAPSED_DAY_COUNT)).map((sales) => (
        <DayRow key={sales.day} {...sales} />
      ))}
      {isExpanded || salesDays.length <= COLLAPSED_DAY_COUNT ? null : (
        <Button
          variant="tinted"
          label={t('orders.report.allDays', { dayCount: salesDays.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: {
    height: PLOT_HEIGHT,
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.strongBorder,
  },
  bar: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  axis: { height: 22, marginTop: 4 },
  axisLabel: { position: 'absolute', width: 24, marginLeft: -12 },
  dayRow: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
}));
