import { FIRST_PLUGIN_PORT, HostingEvent, PLUGIN_CONTROL_COUNT } from '../../protocol/hosting'
import { HostedPluginParameter } from '../generated/parameters'
import { ports } from '../graph/send-return-port'
import { beginEvent, writeF32, writeI32 } from '../runtime/events'
import { Effect, EffectOptions } from './effect'
import { PassThrough } from './pass-through'
import { SendReturn } from './send-return'

/** Sends audio to a plug-in, and reports the values of its controls to the plug-in's host. */
class HostedPlugin extends SendReturn {
  private slotIndex: i32
  private values: StaticArray<f32> = new StaticArray<f32>(PLUGIN_CONTROL_COUNT)
  private reportedValues: StaticArray<f32> = new StaticArray<f32>(PLUGIN_CONTROL_COUNT)

  constructor(portIndex: i32) {
    super(ports[portIndex])
    this.slotIndex = portIndex - FIRST_PLUGIN_PORT
  }

  override setParameter(index: i32, value: f32): void {
    if (index < HostedPluginParameter.Control1) super.setParameter(index, value)
    else this.values[index - HostedPluginParameter.Control1] = value
  }

  override reset(): void {
    super.reset()
    this.reportedValues.fill(NaN)
  }

  override process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    for (let index = 0; index < PLUGIN_CONTROL_COUNT; index++) this.reportControl(index)
    super.process(left, right, frameCount)
  }

  private reportControl(index: i32): void {
    const value = this.values[index]
    if (value === this.reportedValues[index] || !beginEvent(HostingEvent.ControlChanged, 12)) return
    writeI32(this.slotIndex)
    writeI32(index)
    writeF32(value)
    this.reportedValues[index] = value
  }
}

export function createEffect(options: EffectOptions): Effect {
  if (options.voicing < FIRST_PLUGIN_PORT) return new PassThrough()
  return new HostedPlugin(options.voicing)
}
