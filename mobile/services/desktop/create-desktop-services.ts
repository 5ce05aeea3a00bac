import type { Services } from '../services'

/** A phone has no desktop shell. */
export function createDesktopServices(): Partial<Services> {
  return {}
}
