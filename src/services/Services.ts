import type { ComponentType } from 'react';

import type { Day, Instant } from '../domain/calendar';
import type { ThemePreference } from '../domain/ledger/settings';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { LedgerStore } from '../storage/LedgerStore';
import type { SnapshotDirectory } from '../storage/SnapshotDirectory';
import type { BackupDirectoryService } from './BackupDirectoryService';
import type { FileService } from './FileService';
import type { SharingService } from './SharingService';

export type ContactResult =
  | { readonly status: 'picked'; readonly name: string; readonly phones: readonly string[] }
  | { readonly status: 'cancelled' }
  | { readonly status: 'denied'; readonly canAskAgain: boolean };

export interface ContactService {
  /** Requests permission, then opens the system picker. `name` and `phones` can be empty. */
  pickContact(): Promise<ContactResult>;
  openSystemSettings(): Promise<void>;
}

export interface DatePickerProps {
  readonly title: string;
  readonly day: Day;
  readonly minimumDay?: Day;
  readonly maximumDay?: Day;
  readonly onPick: (day: Day) => void;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export interface SystemUiService {
  /** Applies the theme to what the system draws: dialogs, the keyboard and the root view. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  readonly ledgerStore: LedgerStore;
  readonly snapshotDirectory: SnapshotDirectory;
  /** Holds drafts and the other values that belong to this installation, apart from the ledger. */
  readonly deviceStorage: KeyValueStorage;
  /** Null where the platform keeps no grant to a directory across restarts. */
  readonly backupDirectory: BackupDirectoryService | null;
  readonly files: FileService;
  readonly contacts: ContactService;
  /** Opened as a sheet. It closes itself after `onPick` or a cancel. */
  readonly DatePicker: ComponentType<DatePickerProps>;
  readonly sharing: SharingService;
  readonly clipboard: ClipboardService;
  readonly systemUi: SystemUiService;
  readonly haptics: { playTick(): void };
  /** Opens the dialer, a text message or a Zalo chat. */
  readonly links: { openUrl(url: string): Promise<void> };
  readonly clock: { getNow(): Instant };
  readonly ids: { createId(): string };
}
