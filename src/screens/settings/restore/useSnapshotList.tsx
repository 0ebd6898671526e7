import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatRelativeInstant } from '../../../formatters/dateFormat';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { listLocalSources } from '../../../state/restoreSources';
import { SOURCE_ICONS } from './CandidateRow';
import { RestoreSheet } from './RestoreSheet';

/** Returns the function that lists the copies on this phone, each of which can be restored. */
export function useSnapshotList(onRestored?: () => void): () => void {
  const { t } = useTranslation();
  const data = useAppData();
  const openSheet = useOpenSheet();
  const today = useToday();
  const { runAction } = useAction('settings.snapshots.failed');

  return () =>
    runAction(async () => {
      const options = (await listLocalSources(data)).map(({ kind, createdAt, loadCandidate }) => ({
        icon: SOURCE_ICONS[kind],
        title: createdAt
          ? formatRelativeInstant(createdAt, today)
          : t('settings.snapshots.damaged'),
        subtitle: t(`settings.snapshots.kinds.${kind}`),
        onPress: () =>
          openSheet(<RestoreSheet loadCandidate={loadCandidate} onRestored={onRestored} />),
      }));
      openSheet(
        <OptionSheet title={t('settings.snapshots.title')} options={options}>
          {options.length === 0 ? (
            <EmptyState
              title={t('settings.snapshots.empty')}
              message={t('settings.snapshots.emptyMessage')}
            />
          ) : (
            <Caption>{t('settings.snapshots.note')}</Caption>
          )}
        </OptionSheet>,
      );
    });
}
