import Disc3 from 'lucide-react-native/icons/disc-3'
import { useMemo } from 'react'
import { ScrollView } from 'react-native'
import { DropTarget } from '@/components/library/drop-target'
import { ProPracticeScreen } from '@/components/practice/pro-practice-screen'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { importTracks, useTrackImport } from '@/stores/practice/backing-import'
import { useSelectedTrack, useTrackSelection } from '@/stores/practice/backing-tracks'
import { useRecords } from '@/stores/records'
import { CuesCard } from './cues-card'
import { ImportTracksButton, TrackImportStatus } from './track-import'
import { TrackList } from './track-list'
import { TrackPlayer } from './track-player'
import { TrackSliders } from './track-sliders'

export function BackingTracksScreen() {
  const hasTracks = useRecords('backingTrack').size > 0
  const selectedId = useTrackSelection((state) => state.selectedId)
  const hasImportStatus = useTrackImport(
    ({ progress, refusals }) => progress !== undefined || refusals.length > 0
  )
  return (
    <>
      <ProPracticeScreen
        feature="backingTracks"
        main={hasTracks ? <SelectedTrack /> : <FirstImport />}
        side={hasTracks && <TrackCollection />}
        scrollResetKey={selectedId}
        footer={
          hasImportStatus && (
            <ScrollView className="max-h-40" contentContainerClassName="gap-2">
              <TrackImportStatus />
            </ScrollView>
          )
        }
      />
      <DropTarget description="WAV, MP3, M4A, FLAC or Ogg" onDrop={importTracks} />
    </>
  )
}

function FirstImport() {
  return (
    <EmptyState
      icon={Disc3}
      title="Play along to a song"
      description="WAV, MP3, M4A, FLAC or Ogg, up to 20 minutes. Slow it down, change its key and loop the hard part.">
      <ImportTracksButton />
    </EmptyState>
  )
}

function SelectedTrack() {
  const track = useSelectedTrack()
  if (!track) {
    return (
      <Card>
        <EmptyState
          icon={Disc3}
          title="Choose a track"
          description="Each keeps its own key, tempo, loop and cues."
        />
      </Card>
    )
  }
  return (
    <>
      <TrackPlayer track={track} />
      <TrackSliders track={track} />
      <CuesCard track={track} />
    </>
  )
}

function TrackCollection() {
  const records = useRecords('backingTrack')
  const tracks = useMemo(
    () => [...records.values()].sort((first, second) => first.name.localeCompare(second.name)),
    [records]
  )
  return (
    <Card title="Tracks" action={<ImportTracksButton variant="secondary" />}>
      <TrackList tracks={tracks} selectedId={useSelectedTrack()?.id} />
    </Card>
  )
}
