import { router, useLocalSearchParams } from 'expo-router'
import { ScrollView } from 'react-native'
import { AccountCard } from '@/components/account/account-card'
import { MuteButton } from '@/components/audio/mute-button'
import { Screen } from '@/components/ui/screen'
import { Tabs } from '@/components/ui/tabs'
import { AppearanceCard } from './appearance-card'
import { BackupCard } from './backup-card'
import { CalibrationCard } from './calibration-card'
import { DevicesCard } from './devices-card'
import { FxLoopCard } from './fx-loop-card'
import { GlobalEqCard } from './global-eq-card'
import { LatencyCard } from './latency-card'
import { MidiCard } from './midi-card'
import { PluginsCard } from './plugins-card'
import { ProCard } from './pro-card'
import { TempoCard } from './tempo-card'
import { VersionFooter } from './version-footer'
import { WetDuckCard } from './wet-duck-card'

const SECTIONS = [
  {
    value: 'general',
    label: 'General',
    cards: [
      TempoCard,
      MidiCard,
      GlobalEqCard,
      WetDuckCard,
      FxLoopCard,
      PluginsCard,
      AppearanceCard,
    ],
  },
  { value: 'audio', label: 'Audio', cards: [DevicesCard, LatencyCard, CalibrationCard] },
  { value: 'account', label: 'Account and Pro', cards: [ProCard, AccountCard, BackupCard] },
]

const TABS = SECTIONS.map(({ cards, ...tab }) => ({
  ...tab,
  content: (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 pb-6">
      {cards.map((SettingsCard, index) => (
        <SettingsCard key={index} />
      ))}
      <VersionFooter />
    </ScrollView>
  ),
}))

/** `/settings?section=audio` opens a section. */
export function SettingsScreen() {
  const { section } = useLocalSearchParams<{ section?: string }>()
  const selectedTab = TABS.find(({ value }) => value === section) ?? TABS[0]
  return (
    <Screen title="Settings" actions={<MuteButton />} isScrollable={false}>
      <Tabs
        label="Settings sections"
        tabs={TABS}
        value={selectedTab.value}
        onChange={(value) => router.setParams({ section: value })}
      />
    </Screen>
  )
}
