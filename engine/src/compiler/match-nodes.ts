import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { NodePlan } from './compile-preset'

/** More than all other blocks of a path together, so that a fork never moves. */
const ROUTING_WEIGHT = 1000
const TAIL_WEIGHT = 4
const FILE_WEIGHT = 3
const DEFAULT_WEIGHT = 2

interface Subsequence {
  blockIds: string[]
  weight: number
  lastPreviousIndex: number
}

/**
 * The ids of the blocks that keep their node, and with it their signal state: the heaviest common
 * subsequence of the two orders. Any other block has moved, and crossfades to a new node.
 */
export function findUnmovedBlocks(previous: NodePlan[], next: NodePlan[]): Set<string> {
  const candidates: Subsequence[] = [{ blockIds: [], weight: 0, lastPreviousIndex: -1 }]
  for (const node of next) {
    const previousIndex = previous.findIndex((candidate) => isSameNode(candidate, node))
    if (previousIndex < 0) continue
    const prefix = findHeaviest(
      candidates.filter(({ lastPreviousIndex }) => lastPreviousIndex < previousIndex)
    )
    candidates.push({
      blockIds: [...prefix.blockIds, node.blockId],
      weight: prefix.weight + getWeight(node),
      lastPreviousIndex: previousIndex,
    })
  }
  return new Set(findHeaviest(candidates).blockIds)
}

function isSameNode(first: NodePlan, second: NodePlan): boolean {
  return (
    first.blockId === second.blockId &&
    first.type === second.type &&
    first.splitBlockId === second.splitBlockId
  )
}

function findHeaviest(candidates: Subsequence[]): Subsequence {
  return candidates.reduce((best, candidate) => (candidate.weight > best.weight ? candidate : best))
}

function getWeight(node: NodePlan): number {
  const { hasTail, fileKind } = getBlockDefinition(node.type)
  if (isRoutingBlock(node)) return ROUTING_WEIGHT
  if (hasTail) return TAIL_WEIGHT
  return fileKind ? FILE_WEIGHT : DEFAULT_WEIGHT
}
