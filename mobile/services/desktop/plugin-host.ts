import { createDesktopHost } from '@tonekiln/engine/hosting/desktop-host'
import { createTaskQueue } from '@/lib/task-queue'
import type { PluginHost } from '../plugins/plugin-host'
import { callBridge } from './bridge'

/** The bridge keeps no order. A scan takes long, and so stays outside the queue. */
const enqueueCall = createTaskQueue()

export const pluginHost: PluginHost = createDesktopHost((name, request) =>
  name === 'catalog.scan' ? callBridge(name, request) : enqueueCall(() => callBridge(name, request))
)
