import type { Outcome } from '@tonekiln/engine/tone-edit/intents'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Check from 'lucide-react-native/icons/check'
import Equal from 'lucide-react-native/icons/equal'
import Power from 'lucide-react-native/icons/power'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { formatValue } from '@/lib/format-value'
import type { RequestReport } from '@/stores/tone/tone-edit'

const STATUS_DETAILS = {
  raised: { icon: ArrowUp, text: 'More' },
  lowered: { icon: ArrowDown, text: 'Less' },
  set: { icon: Check, text: 'Set' },
  removed: { icon: Power, text: 'Off' },
  kept: { icon: Equal, text: 'Kept' },
  failed: { icon: TriangleAlert, text: '' },
}
const ADVICE = 'Name a quality or an effect, such as “brighter”, “less mud” or “more reverb”.'

/** The newest request comes first. */
export function RequestReports({ reports }: { reports: RequestReport[] }) {
  return reports.map((report, index) => <ReportCard key={index} report={report} />).reverse()
}

function ReportCard({ report }: { report: RequestReport }) {
  const { text, outcomes, corrections, unknownWords } = report
  return (
    <Card aria-live="polite" className="gap-2">
      <Text variant="heading">“{text}”</Text>
      {outcomes.map((outcome, index) => (
        <OutcomeRow key={index} outcome={outcome} />
      ))}
      {corrections.map(({ typed, corrected }, index) => (
        <Text key={index} variant="caption">
          Read “{typed}” as “{corrected}”.
        </Text>
      ))}
      {(unknownWords.length > 0 || outcomes.length === 0) && (
        <Banner
          tone="warning"
          title={
            unknownWords.length > 0
              ? `Not understood: ${unknownWords.join(', ')}`
              : 'That names no change'
          }
          description={outcomes.length === 0 ? `Nothing was changed. ${ADVICE}` : undefined}
        />
      )}
    </Card>
  )
}

function OutcomeRow({ outcome: { label, status, changeDb, reason } }: { outcome: Outcome }) {
  const { icon, text } = STATUS_DETAILS[status]
  return (
    <View className="flex-row items-center gap-3">
      <Icon as={icon} size={18} color={status === 'failed' ? 'warning' : 'success'} />
      <View className="flex-1">
        <Text>{label}</Text>
        {reason !== undefined && <Text variant="muted">{reason}</Text>}
      </View>
      <Text variant="reading">
        {changeDb === undefined ? text : formatValue('decibels', changeDb)}
      </Text>
    </View>
  )
}
