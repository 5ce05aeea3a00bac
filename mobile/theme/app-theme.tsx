import { DarkTheme, DefaultTheme, ThemeProvider, usePathname } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { useSetting } from '@/stores/settings'
import { APPEARANCE } from './appearance'
import { ThemeScope } from './theme-scope'
import { COLORS, type ColorScheme } from './tokens'

/** Routes used on a dark stage. Their tab bar, status bar and dialogs are dark too. */
const DARK_PATHNAMES = ['/live', '/tuner']

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...COLORS.light } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...COLORS.dark } },
}

/** Applies the appearance setting to the app, its navigators and the system bars. */
export function AppTheme({ children }: { children: ReactNode }) {
  const scheme = useAppScheme()
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].background)
  }, [scheme])

  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope scheme={scheme} className="bg-background">
        {children}
      </ThemeScope>
    </ThemeProvider>
  )
}

function useAppScheme(): ColorScheme {
  const systemScheme = useColorScheme()
  const appearance = useSetting(APPEARANCE)
  if (DARK_PATHNAMES.includes(usePathname())) return 'dark'
  if (appearance !== 'system') return appearance
  return systemScheme === 'dark' ? 'dark' : 'light'
}
