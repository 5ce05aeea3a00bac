import Constants from 'expo-constants'
import { View } from 'react-native'
import { Mark } from '@/components/brand/mark'
import { Text } from '@/components/ui/text'

export function VersionFooter() {
  return (
    <View className="flex-row items-center justify-center gap-2 py-2">
      <Mark size={20} />
      <Text variant="label">Version {Constants.expoConfig?.version}</Text>
    </View>
  )
}
