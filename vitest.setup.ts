import fc from 'fast-check'
import { vi } from 'vitest'

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) })

// Stores navigate through expo-router, which needs React Native to load.
vi.mock('expo-router', () => ({ router: { navigate: vi.fn() } }))
