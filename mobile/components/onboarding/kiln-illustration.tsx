import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Mark } from '@/components/brand/mark'
import { Text } from '@/components/ui/text'
import { useColors } from '@/theme/theme-scope'

const WIDTH = 200
const HEIGHT = 100
const CYCLE_COUNT = 7

const DRY_PATH = createWavePath((sample) => sample * 0.4)
const DRIVEN_PATH = createWavePath((sample) => Math.tanh(sample * 5) * 0.85)

/** A plucked note that enters the kiln thin and leaves it saturated. */
export function KilnIllustration() {
  const colors = useColors()
  return (
    <View
      aria-hidden
      className="flex-row items-center gap-2 rounded-xl bg-accent px-4 py-5 wide:px-8 wide:py-10">
      <Waveform path={DRY_PATH} color={colors.input} caption="You" />
      <View className="pb-7">
        <Mark size={88} />
      </View>
      <Waveform path={DRIVEN_PATH} color={colors.primary} caption="Your tone" />
    </View>
  )
}

function Waveform({ path, color, caption }: { path: string; color: string; caption: string }) {
  return (
    <View className="flex-1 items-center gap-2">
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={path} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      </Svg>
      <Text variant="label">{caption}</Text>
    </View>
  )
}

function createWavePath(shapeSample: (sample: number) => number): string {
  const points = Array.from({ length: WIDTH + 1 }, (_, x) => {
    const progress = x / WIDTH
    const sample = Math.sin(2 * Math.PI * CYCLE_COUNT * progress) * (1 - progress) ** 1.5
    return `${x} ${(((1 - shapeSample(sample)) * HEIGHT) / 2).toFixed(1)}`
  })
  return `M${points.join('L')}`
}
