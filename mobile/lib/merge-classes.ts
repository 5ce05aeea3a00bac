import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

// Every font-* class selects a family here, so a weight replaces font-sans or font-mono.
const resolveConflicts = extendTailwindMerge({ override: { classGroups: { 'font-weight': [] } } })

/** Joins Tailwind classes. Of two that set the same property, the later one is kept. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes))
}
