// The newer `Contact.presentPicker` can open the photo picker on Android 14 and later.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { openSettings } from 'expo-linking';

import type { ContactService } from '../services/Services';

export const contacts: ContactService = {
  async pickContact() {
    const { granted, canAskAgain } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
    const contact = await presentContactPickerAsync();
    if (!contact) return { status: 'cancelled' };
    // `name` is typed as required, but both platforms can leave it out.
    const nameParts = [contact.lastName, contact.middleName, contact.firstName];
    return {
      status: 'picked',
      name: contact.name || nameParts.filter(Boolean).join(' '),
      phones: (contact.phoneNumbers ?? []).flatMap(({ number }) => (number ? [number] : [])),
    };
  },
  openSystemSettings: openSettings,
};
