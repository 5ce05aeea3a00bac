import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ComponentType, PropsWithChildren } from 'react'
import { startApp } from '@/lib/start-app'
import { provideServices, type Services } from '@/services/services'
import './global.css'

const routes = require.context('./app')

export function registerApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  provideServices(services)
  // The database opens while the routes load. `StartupGate` retries, and reports a failure.
  startApp().catch(() => undefined)
  registerRootComponent(() => <ExpoRoot context={routes} wrapper={wrapper} />)
}
