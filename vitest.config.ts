import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const CORPUS_TESTS = '**/*.corpus.test.ts'
const NATIVE_TESTS = '**/*.native.test.ts'
const IGNORED = ['**/node_modules/**', '**/build/**', '**/dist/**']

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['./vitest.setup.ts'],
    projects: [
      defineSuite('unit', '**/*.test.ts', [CORPUS_TESTS, NATIVE_TESTS]),
      defineSuite('corpus', CORPUS_TESTS, []),
      // These tests record real-time audio, which a shared CI machine can interrupt.
      defineSuite('native', NATIVE_TESTS, [], process.env.CI ? 2 : 0),
    ],
  },
})

function defineSuite(name: string, pattern: string, excluded: string[], retry = 0) {
  return {
    extends: true as const,
    test: { name, retry, include: [pattern], exclude: [...IGNORED, ...excluded] },
  }
}
