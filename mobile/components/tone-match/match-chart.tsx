import { BAND_FREQUENCIES, selectBands } from '@tonekiln/engine/analysis/bands'
import type { Candidate } from '@tonekiln/engine/tone-match/match-tone'
import { computeEqResponseDb } from '@tonekiln/rig/eq/response'
import { removeMean } from '@tonekiln/rig/statistics'
import { ActivityIndicator, View } from 'react-native'
import { LineChart } from 'react-native-chart-kit/v2'
import { Text } from '@/components/ui/text'
import { useIsWide, useMeasuredSize } from '@/lib/use-layout'
import { useIsAnalyzing } from '@/stores/tone/analysis-task'
import { useColors } from '@/theme/theme-scope'
import { FONT_FAMILIES } from '@/theme/tokens'

/** The nominal third-octave frequencies of one decade. */
const DECADE_STEPS = [1, 1.25, 1.6, 2, 2.5, 3.15, 4, 5, 6.3, 8]
const BAND_LABELS = selectBands(BAND_FREQUENCIES).map(formatBand)

/** The recording's spectrum, the candidate's, and the EQ that takes it there, once it is fitted. */
export function MatchChart({ targetDb, candidate }: { targetDb: number[]; candidate?: Candidate }) {
  const colors = useColors()
  const [{ width }, handleLayout] = useMeasuredSize()
  const height = useIsWide() ? 300 : 220
  const isAnalyzing = useIsAnalyzing()

  return (
    <View onLayout={handleLayout} style={{ height }} className="justify-center">
      {!candidate && isAnalyzing && (
        <ActivityIndicator aria-label="Fitting" color={colors.primary} />
      )}
      {!candidate && !isAnalyzing && (
        <Text variant="muted" className="text-center">
          Tap a capture to hear it and see its curve.
        </Text>
      )}
      {candidate && width > 0 && (
        <LineChart
          // The chart keeps its old axis labels if it renders twice in the frame of a change.
          key={`${candidate.file.modelFileId} ${height}`}
          accessibilityLabel="Level in decibels from 80 Hz to 8 kHz of the recording, the result and its EQ"
          data={listRows(targetDb, candidate)}
          xKey="band"
          series={[
            {
              yKey: 'recording',
              label: 'Recording',
              color: colors.foreground,
              strokeWidth: 6,
              strokeOpacity: 0.3,
            },
            { yKey: 'result', label: 'Result', color: colors.primary, strokeWidth: 2 },
            {
              yKey: 'eq',
              label: 'EQ',
              color: colors.filter,
              strokeWidth: 1.5,
              strokeDasharray: [4, 4],
            },
          ]}
          width={width}
          height={height}
          curve="monotone"
          showDots={false}
          showHorizontalGridLines
          labelStrategy="skip"
          legend={{ position: 'top', marker: 'line', itemGap: 8, fontFamily: FONT_FAMILIES.sans }}
          formatYLabel={(decibels) => `${decibels} dB`.replace('-', '−')}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.border,
            axis: colors.border,
            text: colors.foreground,
            mutedText: colors['muted-foreground'],
            typography: { fontFamily: FONT_FAMILIES.mono, axisLabelSize: 10, legendLabelSize: 12 },
          }}
        />
      )}
    </View>
  )
}

function listRows(targetDb: number[], { spectrumDb, equalizers }: Candidate) {
  const eqDb = BAND_FREQUENCIES.map((hertz) => computeEqResponseDb(equalizers.flat(), hertz))
  const [recording, result, eq] = [targetDb, spectrumDb, eqDb].map((curveDb) =>
    removeMean(selectBands(curveDb))
  )
  return BAND_LABELS.map((band, index) => ({
    band,
    recording: recording[index],
    result: result[index],
    eq: eq[index],
  }))
}

function formatBand(centreHertz: number): string {
  const stepIndex = Math.round(Math.log10(centreHertz) * DECADE_STEPS.length)
  const hertz = Math.round(
    DECADE_STEPS[stepIndex % DECADE_STEPS.length] *
      10 ** Math.floor(stepIndex / DECADE_STEPS.length)
  )
  return hertz < 1000 ? String(hertz) : `${hertz / 1000}k`
}
