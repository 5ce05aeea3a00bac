import { FX_LOOP_PORT } from '../../protocol/graph'
import { ports } from '../graph/send-return-port'
import { Effect, EffectOptions } from './effect'
import { SendReturn } from './send-return'

export function createEffect(_options: EffectOptions): Effect {
  return new SendReturn(ports[FX_LOOP_PORT])
}
