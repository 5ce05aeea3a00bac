import { defineBlock, defineGain } from '../definition'

const amp = defineBlock({
  type: 'amp',
  label: 'Amp Model',
  description: 'A neural capture of an amp or pedal.',
  category: 'amp',
  icon: 'M3 8h18v11H3zM9 8V5h6v3M3 14h18M7 16.5h.01M11 16.5h.01M15 16.5h.01',
  fileKind: 'capture',
  parameters: [defineGain('level', 'Level', -24, 12)],
})

export const AMP_BLOCKS = [amp]
