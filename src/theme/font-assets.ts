import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';

import { FONTS } from './tokens';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [FONTS.strong]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [FONTS.numeral]: BarlowCondensed_600SemiBold,
  [FONTS.wordmark]: BarlowCondensed_700Bold_Italic,
};
