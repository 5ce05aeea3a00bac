import '@expo/metro-runtime'
import '@/lib/polyfills'
import { registerApp } from '@/root'
import { createServices } from '@/services/create-services'
import { purchaseStandIn } from './purchases'

registerApp({ ...createServices(), purchases: purchaseStandIn })
