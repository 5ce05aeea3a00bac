import '@expo/metro-runtime'
import '@/lib/polyfills'
import { registerApp } from '@/root'
import { createServices } from '@/services/create-services'
import { cloudStandIns } from './cloud'
import { purchaseStandIn } from './purchases'
import { createVirtualPedal } from './virtual-pedal'
import { VirtualPedalDock } from './virtual-pedal-dock'

const services = createServices()
const virtualPedal = createVirtualPedal(services.midi)
// For browser tests and the console.
Object.assign(globalThis, { virtualPedal })

registerApp(
  { ...services, ...cloudStandIns, purchases: purchaseStandIn, midi: virtualPedal.service },
  ({ children }) => <VirtualPedalDock pedal={virtualPedal}>{children}</VirtualPedalDock>
)
