import { Slider } from '@/components/ui/slider'
import { formatValue } from '@/lib/format-value'

interface LevelSliderProps {
  label: string
  value: number
  onChange: (levelDb: number) => void
  onChangeEnd?: () => void
  className?: string
}

export function LevelSlider(props: LevelSliderProps) {
  return (
    <Slider
      min={-40}
      max={6}
      step={0.5}
      formatValue={(value) => formatValue('decibels', value)}
      {...props}
    />
  )
}
