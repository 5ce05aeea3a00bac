import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { provideServices, type Services } from '@/services/services'
import './global.css'

const routes = require.context('./app')

export function registerApp(services: Services): void {
  provideServices(services)
  registerRootComponent(() => <ExpoRoot context={routes} />)
}
