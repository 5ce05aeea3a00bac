import { z } from 'zod'
import { activationSchema } from './activations'
import {
  channelCountSchema,
  createListSchema,
  optionalCountSchema,
  positiveIntegerSchema,
} from './config-fields'

const filmSchema = z.preprocess(
  (value) => value || { active: false },
  z.object({
    active: z.boolean().default(true),
    shift: z.boolean().default(true),
    groups: optionalCountSchema,
  })
)

const layerArraySchema = z.object({
  input_size: channelCountSchema,
  condition_size: channelCountSchema,
  channels: channelCountSchema,
  bottleneck: channelCountSchema,
  dilations: createListSchema(positiveIntegerSchema),
  kernel_sizes: createListSchema(positiveIntegerSchema),
  activation: createListSchema(activationSchema),
  gating_mode: createListSchema(z.enum(['none', 'gated', 'blended'])),
  // Layers without a gate store null or an empty string here.
  secondary_activation: createListSchema(
    z.preprocess((value) => value || 'Sigmoid', activationSchema)
  ),
  groups_input: optionalCountSchema,
  groups_input_mixin: optionalCountSchema,
  layer1x1: z
    .object({ active: z.boolean(), groups: optionalCountSchema })
    .prefault({ active: true }),
  head1x1: z
    .object({ active: z.boolean(), out_channels: optionalCountSchema, groups: optionalCountSchema })
    .prefault({ active: false }),
  head: z.object({
    out_channels: channelCountSchema,
    kernel_size: positiveIntegerSchema.default(1),
    head_dilation: positiveIntegerSchema.default(1),
    bias: z.boolean(),
  }),
  conv_pre_film: filmSchema,
  conv_post_film: filmSchema,
  input_mixin_pre_film: filmSchema,
  input_mixin_post_film: filmSchema,
  activation_pre_film: filmSchema,
  activation_post_film: filmSchema,
  layer1x1_post_film: filmSchema,
  head1x1_post_film: filmSchema,
  slimmable: z
    .object({
      method: z.enum(['slice_channels_uniform', ''], 'Unknown slimming method').optional(),
      kwargs: z
        .object({ allowed_channels: createListSchema(channelCountSchema).optional() })
        .nullish(),
    })
    .nullish(),
})

export const waveNetConfigSchema = z.object({
  in_channels: optionalCountSchema,
  condition_dsp: z.unknown().optional(),
  layers: createListSchema(z.looseObject({}).transform(expandShorthands).pipe(layerArraySchema)),
  head: z
    .object({
      channels: channelCountSchema,
      out_channels: channelCountSchema,
      kernel_sizes: createListSchema(positiveIntegerSchema),
      activation: activationSchema,
    })
    .nullish(),
})

export type WaveNetConfig = z.infer<typeof waveNetConfigSchema>
export type LayerArrayConfig = z.infer<typeof layerArraySchema>
export type FilmConfig = z.infer<typeof filmSchema>

/** Rewrites the fields of version 0.5, and values that all layers share, in the general form. */
function expandShorthands(array: Record<string, unknown>): unknown {
  const length = Array.isArray(array.dilations) ? array.dilations.length : 1
  const repeatValue = (value: unknown) => (Array.isArray(value) ? value : Array(length).fill(value))
  return {
    ...array,
    bottleneck: array.bottleneck ?? array.channels,
    kernel_sizes: repeatValue(array.kernel_sizes ?? array.kernel_size),
    activation: repeatValue(array.activation),
    gating_mode: repeatValue(array.gating_mode ?? (array.gated ? 'gated' : 'none')),
    secondary_activation: repeatValue(array.secondary_activation),
    head: array.head ?? { out_channels: array.head_size, bias: array.head_bias },
  }
}
