import { clamp } from '@tonekiln/rig/numbers'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { ActivityIndicator, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { formatDuration } from '@/lib/format-duration'
import { mergeClasses } from '@/lib/merge-classes'
import { useIsShort, useMeasuredSize } from '@/lib/use-layout'
import { useColors } from '@/theme/theme-scope'
import { Playhead } from './playhead'
import { TimeHandle } from './time-handle'
import { useWaveformView } from './use-waveform-view'
import { WaveformBars } from './waveform-bars'
import { getViewFraction, MIN_VIEW_SECONDS, type TimeRange } from './waveform-geometry'

export interface WaveformMarker {
  id: string
  label: string
  symbol: string
  seconds: number
}

interface WaveformEditorProps {
  /** Absent while they are being measured. */
  peaks?: Float32Array
  durationSeconds: number
  region?: TimeRange
  /** Begins the accessible names of the region's handles. */
  regionLabel?: string
  minRegionSeconds: number
  markers?: WaveformMarker[]
  playheadSeconds?: SharedValue<number>
  onRegionChange: (region: TimeRange) => void
  onMarkerMove?: (id: string, seconds: number) => void
  /** Called once after a handle has been moved. */
  onChangeEnd?: () => void
  onSeek?: (seconds: number) => void
}

const ZOOM_FACTOR = 2
const ROUNDING_SECONDS = 1e-6

/** A zoomable waveform with a region and markers to drag. Give it a `key` for each recording. */
export function WaveformEditor(props: WaveformEditorProps) {
  const { peaks, durationSeconds, region, regionLabel = 'Region', minRegionSeconds } = props
  const { markers = [], playheadSeconds, onRegionChange, onMarkerMove, onChangeEnd } = props
  const colors = useColors()
  const [size, handleLayout] = useMeasuredSize()
  const heightClasses = useIsShort() ? 'h-20' : 'h-28 wide:h-44'
  const { view, gesture, zoomAtPlayhead } = useWaveformView({ ...props, width: size.width })
  const handleProps = { view, viewWidth: size.width, onChangeEnd }
  const getX = (seconds: number) => clamp(getViewFraction(view, seconds), -0.1, 1.1) * size.width

  return (
    <View className="mx-2">
      {markers.length > 0 && (
        <View className="h-11">
          {markers.map(({ id, ...marker }) => (
            <TimeHandle
              key={id}
              side="top"
              limits={{ start: 0, end: durationSeconds }}
              onChange={(seconds) => onMarkerMove?.(id, seconds)}
              {...marker}
              {...handleProps}
            />
          ))}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={handleLayout}
          className={mergeClasses(
            'cursor-pointer justify-center overflow-hidden rounded-sm bg-muted',
            heightClasses
          )}>
          {region && (
            <View
              className="absolute inset-y-0 border-x-2 border-primary bg-primary/15"
              style={{
                left: getX(region.start) - 1,
                width: getX(region.end) - getX(region.start) + 2,
              }}
            />
          )}
          {peaks ? (
            <WaveformBars
              peaks={peaks}
              size={size}
              color="input"
              startFraction={view.start / durationSeconds}
              endFraction={view.end / durationSeconds}
            />
          ) : (
            <ActivityIndicator aria-label="Loading the waveform" color={colors.primary} />
          )}
          {markers.map(({ id, seconds }) => (
            <View
              key={id}
              className="absolute inset-y-0 w-0.5 bg-modulation"
              style={{ left: getX(seconds) - 1 }}
            />
          ))}
          {playheadSeconds && <Playhead seconds={playheadSeconds} {...view} />}
        </View>
      </GestureDetector>
      {region && (
        <View className="h-11">
          <TimeHandle
            side="bottom"
            label={`${regionLabel} start`}
            symbol="A"
            seconds={region.start}
            limits={{ start: 0, end: region.end - minRegionSeconds }}
            onChange={(start) => onRegionChange({ ...region, start })}
            {...handleProps}
          />
          <TimeHandle
            side="bottom"
            label={`${regionLabel} end`}
            symbol="B"
            seconds={region.end}
            limits={{ start: region.start + minRegionSeconds, end: durationSeconds }}
            onChange={(end) => onRegionChange({ ...region, end })}
            {...handleProps}
          />
        </View>
      )}
      <ZoomBar view={view} durationSeconds={durationSeconds} onZoom={zoomAtPlayhead} />
    </View>
  )
}

function ZoomBar(props: {
  view: TimeRange
  durationSeconds: number
  onZoom: (factor: number) => void
}) {
  const { view, durationSeconds, onZoom } = props
  const viewSeconds = view.end - view.start
  return (
    <View className="flex-row items-center">
      <Text variant="label" className="flex-1">
        {formatDuration(view.start, 1)}
      </Text>
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        disabled={viewSeconds > durationSeconds - ROUNDING_SECONDS}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        disabled={viewSeconds < MIN_VIEW_SECONDS + ROUNDING_SECONDS}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <Text variant="label" className="flex-1 text-right">
        {formatDuration(view.end, 1)}
      </Text>
    </View>
  )
}
