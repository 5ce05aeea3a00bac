import { vars } from 'nativewind'
import { createContext, use } from 'react'
import { View, type ViewProps } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { COLORS, parseColorChannels, type Colors, type ColorScheme } from './tokens'

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  scheme: ColorScheme
}

const SchemeContext = createContext<ColorScheme>('light')
const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) }

/** Applies `scheme` to the colour classes and to `useColors` in its subtree. */
export function ThemeScope({ scheme, className, ...viewProps }: ThemeScopeProps) {
  return (
    <SchemeContext value={scheme}>
      <View
        style={VARIABLES[scheme]}
        className={mergeClasses('flex-1', className)}
        {...viewProps}
      />
    </SchemeContext>
  )
}

export function useScheme(): ColorScheme {
  return use(SchemeContext)
}

/** Token values for props that take no class, such as SVG strokes. */
export function useColors(): Colors {
  return COLORS[useScheme()]
}

function createVariables(colors: Colors) {
  const entries = Object.entries(colors).map(([name, color]) => [
    `--${name}`,
    parseColorChannels(color).join(' '),
  ])
  return vars(Object.fromEntries(entries))
}
