import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { formatDate, getDay, getTimeOfDay } from '../../../domain/calendar';
import { formatInteger } from '../../../domain/money';
import type { RestoreCandidate } from '../../../state/restoreSources';

export const SOURCE_ICONS = {
  file: 'file-document-outline',
  daily: 'history',
  beforeRestore: 'undo-variant',
  kept: 'archive-outline',
  remains: 'file-alert-outline',
} as const satisfies Record<RestoreCandidate['kind'], IconName>;

/** Tells what kind of copy the candidate is, and when it was made. */
export function CandidateRow({ candidate }: { candidate: RestoreCandidate }): ReactElement {
  const { t } = useTranslation();
  const { kind, exportedAt, replayedCommitCount = 0 } = candidate;
  if (exportedAt === undefined) {
    return (
      <Notice tone="warning" icon={SOURCE_ICONS[kind]} message={t('settings.restore.remains')} />
    );
  }
  const time = t('settings.restore.exportedAt', {
    time: getTimeOfDay(exportedAt),
    date: formatDate(getDay(exportedAt)),
  });
  const replayed = t('settings.restore.replayed', {
    commitCount: formatInteger(replayedCommitCount),
  });
  return (
    <MenuRow
      icon={SOURCE_ICONS[kind]}
      tone="info"
      title={t(`settings.snapshots.kinds.${kind}`)}
      subtitle={replayedCommitCount > 0 ? `${time}\n${replayed}` : time}
    />
  );
}
