import '@expo/metro-runtime'
import '@/lib/polyfills'
import { registerApp } from '@/root'
import { createServices } from '@/services/create-services'
import { cloudStandIns } from './cloud'
import { purchaseStandIn } from './purchases'

registerApp({ ...createServices(), ...cloudStandIns, purchases: purchaseStandIn })
