import type { ErrorBoundaryProps } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ThemeScope } from '@/theme/theme-scope'

/** Replaces the root layout after a render error, so it relies on none of its providers. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeScope scheme="dark" className="bg-background">
      <EmptyState
        icon={TriangleAlert}
        title="This screen couldn't be drawn"
        description={error.message}>
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </ThemeScope>
  )
}
