import { useLocalSearchParams } from 'expo-router'
import { ProScreen } from '@/components/pro/pro-screen'

export default function ProRoute() {
  const { feature } = useLocalSearchParams<{ feature?: string }>()
  return <ProScreen requestedFeature={feature} />
}
