import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AppBanners } from '@/components/banners/app-banners'
import { StartupGate } from '@/components/startup/startup-gate'
import { useTunerRoute } from '@/components/tuner/use-tuner-route'
import { DialogHost } from '@/components/ui/dialog-host'
import { ModalHost } from '@/components/ui/modal'
import { ToastHost } from '@/components/ui/toast-host'
import { AppTheme } from '@/theme/app-theme'
import { FONT_SOURCES } from '@/theme/fonts'

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/error-screen'

export default function RootLayout() {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES)
  // Only the screens wait for the fonts. Storage and audio start meanwhile.
  const areFontsSettled = hasLoadedFonts || fontError !== null
  useTunerRoute()

  return (
    <GestureHandlerRootView>
      <AppTheme>
        <ModalHost>
          <StartupGate>
            {areFontsSettled && (
              <AppBanners>
                <Stack screenOptions={{ headerShown: false }} />
              </AppBanners>
            )}
          </StartupGate>
        </ModalHost>
        <DialogHost />
        <ToastHost />
      </AppTheme>
    </GestureHandlerRootView>
  )
}
