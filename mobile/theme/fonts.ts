import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium'
import { FONT_FAMILIES } from './tokens'

export const FONT_SOURCES = {
  [FONT_FAMILIES.sans]: Geist_400Regular,
  [FONT_FAMILIES.medium]: Geist_500Medium,
  [FONT_FAMILIES.semibold]: Geist_600SemiBold,
  [FONT_FAMILIES.display]: Fraunces_600SemiBold,
  [FONT_FAMILIES.mono]: JetBrainsMono_500Medium,
}
