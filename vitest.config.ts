import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const CORPUS_TESTS = '**/*.corpus.test.ts'
const NATIVE_TESTS = '**/*.native.test.ts'
/** These workspaces keep no state in modules, so their test files can share a process. */
const CORE_TESTS = '{rig,engine}/test/**/*.test.ts'
/** The kernels that use fused multiply-adds in the relaxed-SIMD module. */
const KERNEL_TESTS = ['engine/test/{capture/accuracy,impulse-response/convolution}.test.ts']
const KERNEL_CORPUS_TESTS = ['engine/test/{capture,impulse-response}/*.corpus.test.ts']
const IGNORED = ['**/node_modules/**', '**/build/**', '**/dist/**']

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['./vitest.setup.ts'],
    projects: [
      defineSuite('unit', '**/*.test.ts', [CORPUS_TESTS, NATIVE_TESTS, CORE_TESTS]),
      defineSuite('unit-core', CORE_TESTS, [CORPUS_TESTS, NATIVE_TESTS], { isolate: false }),
      defineRelaxedSimdSuite('unit', KERNEL_TESTS),
      defineSuite('corpus', CORPUS_TESTS, []),
      defineRelaxedSimdSuite('corpus', KERNEL_CORPUS_TESTS),
      // These tests record real-time audio, which a shared CI machine can interrupt.
      defineSuite('native', NATIVE_TESTS, [], { retry: process.env.CI ? 2 : 0 }),
    ],
  },
})

function defineSuite(name: string, pattern: string, excluded: string[], options = {}) {
  return {
    extends: true as const,
    test: { name, include: [pattern], exclude: [...IGNORED, ...excluded], ...options },
  }
}

/** Repeats tests on the module that Chromium plays. */
function defineRelaxedSimdSuite(name: string, patterns: string[]) {
  return {
    extends: true as const,
    test: {
      name: `${name}-relaxed-simd`,
      include: patterns,
      env: { ENGINE_VARIANT: 'relaxed-simd' },
    },
  }
}
