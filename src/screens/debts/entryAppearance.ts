import type { IconName } from '../../components/Icon';
import type { EntryKind } from '../../domain/debts/types';
import type { Tone } from '../../theme/colors';

interface EntryAppearance {
  readonly icon: IconName;
  readonly iconTone: Tone;
  readonly color: 'danger' | 'success' | 'primary';
}

export const ENTRY_APPEARANCES: Record<EntryKind, EntryAppearance> = {
  debt: { icon: 'arrow-top-right', iconTone: 'danger', color: 'danger' },
  payment: { icon: 'arrow-bottom-left', iconTone: 'success', color: 'success' },
  opening: { icon: 'notebook-outline', iconTone: 'info', color: 'danger' },
  writeOff: { icon: 'gift-outline', iconTone: 'warning', color: 'primary' },
};
