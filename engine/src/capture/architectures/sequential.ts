import { z } from 'zod'
import { parseCaptureData, requireCount } from '../refusal'
import { createListSchema } from './config-fields'
import type { Model, ModelSource } from './model'

const configSchema = z.object({ models: createListSchema(z.unknown()) })

/** Models in series, such as an amp and then its cabinet. */
export function readSequential({ config, readSubmodel }: ModelSource): Model {
  const models = parseCaptureData(configSchema, config).models.map((model) => readSubmodel(model))
  models.slice(1).forEach((model, index) => {
    requireCount('in_channels of a submodel', model.inputCount, models[index].outputCount)
  })
  return {
    label: 'Sequential',
    isA2: models.some((model) => model.isA2),
    isSlimmable: models.some((model) => model.isSlimmable),
    inputCount: models[0].inputCount,
    outputCount: models[models.length - 1].outputCount,
    lookbackFrames: models.reduce((total, model) => total + model.lookbackFrames, 0),
    lower: (builder, input, size) =>
      models.reduce((signal, model) => model.lower(builder, builder.simplify(signal), size), input),
  }
}
