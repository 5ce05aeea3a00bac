import type { Page } from '@playwright/test'

/** An event in Chromium's trace format. Times are in microseconds. */
export interface TraceEvent {
  name: string
  cat: string
  tid: number
  ts: number
  dur?: number
  /** The part of `dur` that the thread spent on a CPU. */
  tdur?: number
  args?: { name?: string }
}

const TRACE_CATEGORIES = ['audio', 'v8', 'v8.wasm']

/** Returns the events of the whole browser during `task`, in order of time. */
export async function recordTrace(page: Page, task: () => Promise<unknown>): Promise<TraceEvent[]> {
  const browser = page.context().browser()
  await browser.startTracing(undefined, { categories: TRACE_CATEGORIES })
  await task()
  const { traceEvents } = JSON.parse((await browser.stopTracing()).toString())
  return traceEvents.sort((first, second) => first.ts - second.ts)
}

export function listWorkletEvents(events: TraceEvent[]): TraceEvent[] {
  const threadIds = events
    .filter(({ name, args }) => name === 'thread_name' && args.name.includes('AudioWorklet'))
    .map(({ tid }) => tid)
  return events.filter(({ tid, cat }) => threadIds.includes(tid) && cat.includes('v8'))
}
