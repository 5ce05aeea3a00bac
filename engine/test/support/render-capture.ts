import { createOfflineTransport } from '../../node/offline-transport'
import { inspectCapture } from '../../src/capture/inspect-capture'
import { prepareCapture } from '../../src/capture/prepare-capture'
import { renderBlock, type RenderBlockOptions } from './render-block'

/** The relaxed-SIMD module differs only in its arithmetic, so one size is enough for it. */
export const BLOCK_SIZES =
  process.env.ENGINE_VARIANT === 'relaxed-simd' ? [128] : [1, 37, 128, 4096]
export const CAPTURE_ERROR_LIMIT_DECIBELS = -80

export function prepareRawCapture(bytes: Uint8Array, size = 1) {
  return prepareCapture(bytes, { size }, createOfflineTransport)
}

export async function prepareLevelledCapture(bytes: Uint8Array, size = 1) {
  const { loudnessDb } = await inspectCapture(bytes, createOfflineTransport)
  return prepareCapture(bytes, { size, loudnessDb }, createOfflineTransport)
}

export function renderCaptureBlock(
  resource: Uint8Array,
  input: Float32Array,
  options: RenderBlockOptions = {}
) {
  return renderBlock('amp', input, { resource, params: { voicing: 'capture' }, ...options })
}

export async function renderCapture(
  resource: Uint8Array,
  input: Float32Array,
  options: RenderBlockOptions = {}
) {
  const { left } = await renderCaptureBlock(resource, input, options)
  return left
}
