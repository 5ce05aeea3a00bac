import { z } from 'zod'
import { createRefusal, parseCaptureData, requireCount } from '../refusal'
import { createListSchema } from './config-fields'
import type { Model, ModelSource } from './model'

const configSchema = z.object({
  submodels: createListSchema(z.object({ max_value: z.number(), model: z.unknown() })),
})

/** Alternative models of the same gear. Each serves the sizes below its `max_value`. */
export function readContainer({ config, readSubmodel }: ModelSource): Model {
  const { submodels } = parseCaptureData(configSchema, config)
  const sizeLimits = submodels.map((submodel) => submodel.max_value)
  if (sizeLimits.some((limit, index) => index > 0 && limit <= sizeLimits[index - 1])) {
    throw createRefusal('Its sizes (max_value) are not in ascending order.')
  }
  const models = submodels.map(({ model }) => readSubmodel(model))
  for (const model of models) {
    requireCount('in_channels of a submodel', model.inputCount, 1)
    requireCount('out_channels of a submodel', model.outputCount, 1)
  }
  return {
    label: 'A2',
    isA2: true,
    isSlimmable: models.length > 1,
    inputCount: 1,
    outputCount: 1,
    lookbackFrames: Math.max(...models.map((model) => model.lookbackFrames)),
    lower(builder, input, size) {
      const model = models.find((_, index) => size < sizeLimits[index]) ?? models[models.length - 1]
      return model.lower(builder, input, 1)
    },
  }
}
