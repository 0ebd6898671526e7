import { nanoid } from 'nanoid/non-secure';

import type { Services } from '../services/Services';

export const clock: Services['clock'] = { getNow: () => new Date().toISOString() };

/** 72 bits: a collision among a million records has a chance of about one in ten billion. */
const ID_LENGTH = 12;

export const ids: Services['ids'] = { createId: () => nanoid(ID_LENGTH) };
