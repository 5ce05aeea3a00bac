import { getRandomValues } from 'expo-crypto'

// Hermes has no Web Crypto, and the uuid package needs its random source.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } })
