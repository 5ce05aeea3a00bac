import { MAX_PLUGIN_CONTROLS } from '../../limits'
import { defineBlock, defineGain, definePercent, defineRange } from '../definition'

/** A control holds a value in the plug-in's own unit, so the catalogue only bounds it. */
export const MAX_CONTROL_VALUE = 1e9
export const CONTROL_IDS = Array.from(
  { length: MAX_PLUGIN_CONTROLS },
  (_, index) => `control${index + 1}`
)

const LEVELS = { group: 'Block' }

export const HOSTED_PLUGIN_BLOCK = defineBlock({
  type: 'hosted-plugin',
  label: 'Hosted Plug-in',
  shortLabel: 'Plug-in',
  description: 'Plays one of your own plug-in effects at this point of the chain.',
  category: 'utility',
  icon: 'M9 2v5M15 2v5M6 7h12v4a6 6 0 0 1-12 0zM12 17v5',
  proFeature: 'hostedPlugins',
  usesSendReturn: true,
  parameters: [
    // The first three are the FX Loop's, in its order, because the two blocks share their effect.
    defineGain('send', 'Send', -40, 12, LEVELS),
    defineGain('return', 'Return', -40, 12, LEVELS),
    definePercent('mix', 'Mix', 100, LEVELS),
    ...CONTROL_IDS.map((id, index) =>
      defineRange(id, `Control ${index + 1}`, {
        min: -MAX_CONTROL_VALUE,
        max: MAX_CONTROL_VALUE,
        unit: 'none',
        defaultValue: 0,
      })
    ),
  ],
})
