import { defineBlock, definePercent } from '../definition'

const volume = defineBlock({
  type: 'volume',
  label: 'Volume',
  description: 'A volume pedal.',
  category: 'utility',
  icon: 'M3 19h18V6z',
  pedal: { parameterId: 'position', cc: 11 },
  parameters: [definePercent('position', 'Position', 100)],
})

export const DYNAMICS_BLOCKS = [volume]
