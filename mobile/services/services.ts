import type { AudioServices } from './audio/audio-services'
import type { CloudServices } from './cloud/cloud-services'
import type { DawServices } from './desktop/plugin-instance'
import type { MidiServices } from './midi/midi-service'
import type { PluginServices } from './plugins/plugin-host'
import type { StorageServices } from './storage/storage-services'

/** Everything that differs between browser, phone, desktop and tests. An entry point supplies it. */
export type Services = AudioServices &
  CloudServices &
  DawServices &
  MidiServices &
  PluginServices &
  StorageServices

let providedServices: Services | undefined

export function provideServices(services: Services): void {
  providedServices = services
}

export function getServices(): Services {
  if (!providedServices) throw new Error('getServices was called before provideServices')
  return providedServices
}
