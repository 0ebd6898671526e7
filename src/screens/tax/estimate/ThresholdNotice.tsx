import type { ReactElement } from 'react';

import type { IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { getThresholdStatus, type ThresholdStatus } from '../../../domain/tax/threshold';
import type { YearTaxData } from '../../../domain/tax/yearTaxData';
import { formatThresholdStatus } from '../../../formatters/taxFormat';
import type { Tone } from '../../../theme/colors';

const APPEARANCES: Record<ThresholdStatus, { tone: Tone; icon: IconName }> = {
  noRevenue: { tone: 'info', icon: 'pencil-plus-outline' },
  exempt: { tone: 'success', icon: 'check-circle-outline' },
  notPassedYet: { tone: 'info', icon: 'chart-line' },
  forecastPasses: { tone: 'warning', icon: 'trending-up' },
  dependsOnCredit: { tone: 'warning', icon: 'help-circle-outline' },
  recordsPass: { tone: 'warning', icon: 'alert-outline' },
  passed: { tone: 'warning', icon: 'calendar-clock' },
};

export function ThresholdNotice({ taxData }: { taxData: YearTaxData }): ReactElement {
  return (
    <Notice
      {...APPEARANCES[getThresholdStatus(taxData)]}
      message={formatThresholdStatus(taxData)}
    />
  );
}
