import { Platform } from 'react-native';

/** Returns `test` under the Jest preset of `platform`, and `test.skip` under the other. */
export function getPlatformTest(platform) {
  return Platform.OS === platform ? test : test.skip;
}
