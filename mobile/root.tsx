import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ComponentType, PropsWithChildren } from 'react'
import { provideServices, type Services } from '@/services/services'
import './global.css'

const routes = require.context('./app')

export function registerApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  provideServices(services)
  registerRootComponent(() => <ExpoRoot context={routes} wrapper={wrapper} />)
}
