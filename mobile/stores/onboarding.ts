import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

const STORAGE_KEY = 'tonekiln.hasOnboarded'

export const useHasOnboarded = create<boolean>(() => false)

export async function loadOnboardingFlag(): Promise<void> {
  useHasOnboarded.setState((await AsyncStorage.getItem(STORAGE_KEY)) !== null)
}

export async function finishOnboarding(): Promise<void> {
  useHasOnboarded.setState(true)
  await AsyncStorage.setItem(STORAGE_KEY, 'true')
}
