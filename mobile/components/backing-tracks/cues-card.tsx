import type { BackingTrack, Cue } from '@tonekiln/rig/model/practice'
import type { Scene } from '@tonekiln/rig/model/preset'
import { addCue, changeCue, removeCue } from '@tonekiln/rig/practice/backing-track-edits'
import Flag from 'lucide-react-native/icons/flag'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Select } from '@/components/ui/select'
import { Text } from '@/components/ui/text'
import { formatDuration } from '@/lib/format-duration'
import { runAction } from '@/lib/run-action'
import { useEditorStore } from '@/stores/editor'
import { getPlayheadSeconds, seekBackingTrack } from '@/stores/practice/backing-tracks'
import { runTrackEdit } from './track-edits'

export function CuesCard({ track }: { track: BackingTrack }) {
  const scenes = useEditorStore(({ preset }) => preset.scenes)
  const presetName = useEditorStore(({ preset }) => preset.name)
  return (
    <Card
      title="Scene cues"
      className="gap-2"
      action={
        <Button variant="secondary" icon={Flag} label="Add cue" onPress={addCueAtPlayhead} />
      }>
      <Text variant="muted">
        {scenes.length > 1
          ? `A cue changes the scene of “${presetName}” when the track reaches it.`
          : `A cue changes the scene for you. “${presetName}” has only one: add more in the Chain Editor.`}
      </Text>
      {track.cues.map((cue) => (
        <CueRow key={cue.id} cue={cue} scenes={scenes} />
      ))}
    </Card>
  )
}

function CueRow({ cue, scenes }: { cue: Cue; scenes: Scene[] }) {
  const time = formatDuration(cue.timeSec, 1)
  const options = scenes.map(({ name }, index) => ({
    value: index + 1,
    label: `${index + 1} · ${name}`,
  }))
  if (cue.sceneIndex > scenes.length) {
    options.push({ value: cue.sceneIndex, label: `${cue.sceneIndex} · Not in this preset` })
  }
  return (
    <View className="flex-row items-center gap-2">
      <Button
        variant="secondary"
        label={time}
        aria-label={`Go to the cue at ${time}`}
        className="min-w-20 px-2"
        onPress={() => runAction(() => seekBackingTrack(cue.timeSec))}
      />
      <Select
        label={`Scene at ${time}`}
        className="flex-1"
        options={options}
        value={cue.sceneIndex}
        onChange={(sceneIndex) => runTrackEdit((track) => changeCue(track, cue.id, { sceneIndex }))}
      />
      <IconButton
        icon={X}
        label={`Remove the cue at ${time}`}
        color="muted-foreground"
        onPress={() => runTrackEdit((track) => removeCue(track, cue.id))}
      />
    </View>
  )
}

/** A new cue leads to the scene after the one that plays at its time. */
function addCueAtPlayhead(): void {
  const { activeScene, scenes } = useEditorStore.getState().preset
  const seconds = getPlayheadSeconds()
  runTrackEdit((track) => {
    const previousCue = track.cues.filter(({ timeSec }) => timeSec < seconds).at(-1)
    return addCue(track, seconds, ((previousCue?.sceneIndex ?? activeScene) % scenes.length) + 1)
  })
}
