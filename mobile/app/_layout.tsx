import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AppBanners } from '@/components/banners/app-banners'
import { StartupGate } from '@/components/startup/startup-gate'
import { DialogHost } from '@/components/ui/dialog-host'
import { ModalHost } from '@/components/ui/modal'
import { ToastHost } from '@/components/ui/toast-host'
import { AppTheme } from '@/theme/app-theme'
import { FONT_SOURCES } from '@/theme/fonts'

export default function RootLayout() {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES)
  if (!hasLoadedFonts && !fontError) return null

  return (
    <GestureHandlerRootView>
      <AppTheme>
        <ModalHost>
          <StartupGate>
            <AppBanners>
              <Stack screenOptions={{ headerShown: false }} />
            </AppBanners>
          </StartupGate>
        </ModalHost>
        <DialogHost />
        <ToastHost />
      </AppTheme>
    </GestureHandlerRootView>
  )
}
