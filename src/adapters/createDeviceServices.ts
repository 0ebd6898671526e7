import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '../services/Services';
import { PagedLedgerStore } from '../storage/PagedLedgerStore';
import { backupDirectory } from './backupDirectory';
import { clipboard } from './clipboard';
import { contacts } from './contacts';
import { deviceStorage } from './deviceStorage';
import { files } from './files';
import { haptics } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { clock, ids } from './runtime';
import { sharing } from './sharing';
import { snapshotDirectory } from './snapshotDirectory';
import { systemUi } from './systemUi';

export function createDeviceServices(): Services {
  return {
    ledgerStore: new PagedLedgerStore(AsyncStorage),
    snapshotDirectory,
    deviceStorage,
    backupDirectory: Platform.OS === 'android' ? backupDirectory : null,
    files,
    contacts,
    DatePicker: NativeDatePicker,
    sharing,
    clipboard,
    systemUi,
    haptics,
    links: {
      // `canOpenURL` is not asked first: on Android 11 and later it needs a manifest query.
      async openUrl(url) {
        await openURL(url);
      },
    },
    clock,
    ids,
  };
}
