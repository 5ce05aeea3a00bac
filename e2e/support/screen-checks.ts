import type { Page } from '@playwright/test'
import axeCore from 'axe-core'
import { readdirSync } from 'node:fs'
import { join, sep } from 'node:path'

declare const axe: typeof axeCore

const ROUTE_DIRECTORY = join(import.meta.dirname, '../../mobile/app')
const CONTROL_SELECTOR =
  'button, input, [role=tab], [role=radio], [role=switch], [role=slider], [role^=menuitem]'
const MIN_TARGET_SIZE = 44

/** The URL path of every route file, so that a new screen is checked without being listed. */
export function listRoutePaths(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll(sep, '/')}`.replace(/\/\(.+?\)|\+|(index)?\.tsx$/g, ''))
}

export async function listSeriousAxeFindings(page: Page, ruleIds?: string[]): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axeCore.source)
  const violations = await page.evaluate(
    async (runOnly) => (await axe.run({ resultTypes: ['violations'], runOnly })).violations,
    ruleIds
  )
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
    )
}

/** Text and controls that are cut off where no scrolling reveals them. */
export function listClippedElements(page: Page): Promise<string[]> {
  return page.locator(`:is(${CONTROL_SELECTOR}, [dir=auto]):visible`).evaluateAll((elements) => {
    const axes = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ] as const

    function isClipped(element: Element, [overflow, start, end]: (typeof axes)[number]) {
      let box = element.getBoundingClientRect()
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const mode = getComputedStyle(parent)[overflow]
        const parentBox = parent.getBoundingClientRect()
        if (mode === 'auto' || mode === 'scroll') box = parentBox
        const overflows = box[start] < parentBox[start] - 1 || box[end] > parentBox[end] + 1
        if ((mode === 'hidden' && overflows) || box[end] - box[start] < 1) return true
      }
      return false
    }

    return elements
      .filter((element) => axes.some((axis) => isClipped(element, axis)))
      .map((element) => element.ariaLabel ?? element.textContent)
  })
}

export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):visible`)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE
    )
}
