import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansEthiopic_400Regular } from '@expo-google-fonts/noto-sans-ethiopic/400Regular';
import { NotoSansEthiopic_600SemiBold } from '@expo-google-fonts/noto-sans-ethiopic/600SemiBold';
import { NotoSansEthiopic_700Bold } from '@expo-google-fonts/noto-sans-ethiopic/700Bold';

import { Ionicons } from './ionicons';

export const FONT_ASSETS = {
  'Inter-regular': Inter_400Regular,
  'Inter-semibold': Inter_600SemiBold,
  'Inter-bold': Inter_700Bold,
  'Ethiopic-regular': NotoSansEthiopic_400Regular,
  'Ethiopic-semibold': NotoSansEthiopic_600SemiBold,
  'Ethiopic-bold': NotoSansEthiopic_700Bold,
  ...Ionicons.font,
};
