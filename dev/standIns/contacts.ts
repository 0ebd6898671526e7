import type { ContactResult, ContactService } from '../../src/services/Services';

export const SAMPLE_CONTACT: ContactResult = {
  status: 'picked',
  name: 'Phạm Thu Hà',
  phones: ['+84 900 000 011', '0900.000.012'],
};

export function createContactStandIn(result: ContactResult): ContactService {
  return { pickContact: async () => result, openSystemSettings: async () => undefined };
}
