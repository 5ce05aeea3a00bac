import { UserError } from '@tonekiln/rig/user-error'
import type { WebAudioModule } from '@webaudiomodules/api'

const FILE_WORKER_URL = '/plugin-files.js'
const START_TIMEOUT_MS = 30_000

const groupIds = new WeakMap<BaseAudioContext, string>()

/** Rejects if the module does not start in time, so that it holds up no other plug-in. */
export function startModule(url: string, context: BaseAudioContext): Promise<WebAudioModule> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new UserError('It took too long to start.')),
      START_TIMEOUT_MS
    )
    createModule(url, context)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

async function createModule(url: string, context: BaseAudioContext): Promise<WebAudioModule> {
  const [groupId] = await Promise.all([getGroupId(context), waitForFileWorker()])
  const exports: { default: typeof WebAudioModule } = await import(/* @metro-ignore */ url).catch(
    explainImportError
  )
  return exports.default.createInstance(groupId, context)
}

/** The Content Security Policy has no `unsafe-eval`, which some bundlers' debug builds need. */
function explainImportError(cause: unknown): never {
  const message =
    cause instanceof EvalError
      ? 'It runs text as code (eval), which Tonekiln blocks. Ask its maker for a release build.'
      : 'Its files are incomplete or damaged. Add it again, with any folders that it shares with others.'
  throw new UserError(message, { cause })
}

async function getGroupId(context: BaseAudioContext): Promise<string> {
  // The SDK extends AudioWorkletNode on import, and most sessions never need it.
  const { initializeWamHost } = await import('@webaudiomodules/sdk')
  const groupId = groupIds.get(context) ?? (await initializeWamHost(context))[0]
  groupIds.set(context, groupId)
  return groupId
}

/** A page has one service worker. Where the offline cache has registered it, it imports ours. */
async function waitForFileWorker(): Promise<void> {
  const { serviceWorker } = navigator
  if (!(await serviceWorker.getRegistration())) await serviceWorker.register(FILE_WORKER_URL)
  const { active } = await serviceWorker.ready
  if (serviceWorker.controller) return
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true })
    active?.postMessage('claim')
  })
}
