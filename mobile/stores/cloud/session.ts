import { create } from 'zustand'
import { createTaskQueue } from '@/lib/task-queue'
import { ApiClient } from '@/services/cloud/api-client'
import { getServices, type Services } from '@/services/services'

const clients = new WeakMap<Services, ApiClient>()

export const useSessionStore = create(() => ({ isOnline: true, isExpired: false }))

/**
 * Sync, backup, restore and changes of account run one at a time, so that none sees half of another
 * or continues under a different account. A task that awaits another queued task deadlocks.
 */
export const enqueueCloudTask = createTaskQueue()

export function getApiClient(): ApiClient {
  const services = getServices()
  const client = clients.get(services) ?? new ApiClient(services, markSessionExpired)
  clients.set(services, client)
  return client
}

function markSessionExpired(): void {
  useSessionStore.setState({ isExpired: true })
}
