import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { DialogHost } from '@/components/ui/dialog-host'
import { ModalHost } from '@/components/ui/modal'
import { ToastHost } from '@/components/ui/toast-host'
import { AppTheme } from '@/theme/app-theme'
import { FONT_SOURCES } from '@/theme/fonts'

void SplashScreen.preventAutoHideAsync()

export default function RootLayout() {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES)
  const isReady = hasLoadedFonts || fontError !== null
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return (
    <GestureHandlerRootView>
      <AppTheme>
        <ModalHost>{isReady && <Stack screenOptions={{ headerShown: false }} />}</ModalHost>
        <DialogHost />
        <ToastHost />
      </AppTheme>
    </GestureHandlerRootView>
  )
}
