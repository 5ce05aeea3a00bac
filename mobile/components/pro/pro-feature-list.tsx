import { PRO_FEATURES, type ProFeature } from '@tonekiln/rig/pro'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { PRO_FEATURE_DETAILS } from './pro-features'

const FEATURES = Object.keys(PRO_FEATURE_DETAILS) as ProFeature[]

/** `requestedFeature` comes from the address. If it names a feature, that one leads the list. */
export function ProFeatureList({ requestedFeature }: { requestedFeature?: string }) {
  const orderedFeatures = [
    ...FEATURES.filter((feature) => feature === requestedFeature),
    ...FEATURES.filter((feature) => feature !== requestedFeature),
  ]
  return (
    <Card role="list" className="flex-row flex-wrap gap-0 p-2">
      {orderedFeatures.map((feature) => (
        <View key={feature} role="listitem" className="w-full wide:w-1/2">
          <ListRow
            icon={PRO_FEATURE_DETAILS[feature].icon}
            title={PRO_FEATURES[feature]}
            subtitle={PRO_FEATURE_DETAILS[feature].summary}
            isSelected={feature === requestedFeature}
          />
        </View>
      ))}
    </Card>
  )
}
