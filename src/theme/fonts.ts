// Importing by subpath keeps the other weights and icon sets out of the bundle.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_500Medium } from '@expo-google-fonts/be-vietnam-pro/500Medium';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: BeVietnamPro_400Regular,
  [FONT_FAMILIES.medium]: BeVietnamPro_500Medium,
  [FONT_FAMILIES.semiBold]: BeVietnamPro_600SemiBold,
  [FONT_FAMILIES.bold]: BeVietnamPro_700Bold,
  ...MaterialCommunityIcons.font,
};
