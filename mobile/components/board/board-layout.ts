import { getPathLayout, type BlockLocation, type Section } from '@tonekiln/rig/model/path-layout'
import type { Block, Path } from '@tonekiln/rig/model/preset'

export interface Point {
  x: number
  y: number
}

/** `x` is the left edge and `y` the vertical centre, where the cables attach. */
export interface NodeFrame extends Point {
  width: number
}

type NodeContent =
  | { kind: 'input' | 'output'; path: Path }
  | { kind: 'pedal' | 'junction'; block: Block }
  | { kind: 'slot'; location: BlockLocation; nextBlock?: Block; isPathEnd: boolean }

export type BoardNode = NodeFrame & NodeContent & { key: string }

export interface Cable {
  start: Point
  end: Point
  isActive: boolean
}

export interface DropTarget extends Point {
  location: BlockLocation
}

export interface BoardMetrics {
  pedalScale: number
  pedalGap: number
}

export interface BoardLayout {
  metrics: BoardMetrics
  width: number
  height: number
  /** In signal order, which is also the focus order. */
  nodes: BoardNode[]
  cables: Cable[]
  dropTargets: DropTarget[]
}

export const NODE_SIZE = 44
export const PEDAL_HEIGHT = 104
export const CAPTION_HEIGHT = 24

export const COMPACT_METRICS: BoardMetrics = { pedalScale: 0.82, pedalGap: 16 }
/** From the largest to the smallest. */
export const BOARD_METRICS: BoardMetrics[] = [
  { pedalScale: 1.2, pedalGap: NODE_SIZE },
  { pedalScale: 1, pedalGap: NODE_SIZE },
  { pedalScale: 1, pedalGap: 22 },
  COMPACT_METRICS,
]

const PEDAL_WIDTHS: Partial<Record<string, number>> = { amp: 128, cab: 100 }
const DEFAULT_PEDAL_WIDTH = 82
const HORIZONTAL_PADDING = 16
const VERTICAL_PADDING = 6
const LANE_MARGIN = 8
const FORK_WIDTH = 32

export function getPedalWidth({ type }: Block): number {
  return PEDAL_WIDTHS[type] ?? DEFAULT_PEDAL_WIDTH
}

/** Positions every node. The output jacks align at the right, no nearer than `minWidth`. */
export function computeBoardLayout(
  paths: readonly Path[],
  metrics: BoardMetrics,
  minWidth: number
): BoardLayout {
  const layout: BoardLayout = {
    metrics,
    width: 0,
    height: VERTICAL_PADDING,
    nodes: [],
    cables: [],
    dropTargets: [],
  }
  const pathEnds = paths.map((path) => placePath(layout, path))
  const outputX = Math.max(
    minWidth - NODE_SIZE - HORIZONTAL_PADDING,
    ...pathEnds.map(({ node }) => node.x)
  )
  for (const { node, cable } of pathEnds) {
    node.x = outputX
    cable.end.x = outputX
  }
  layout.width = outputX + NODE_SIZE + HORIZONTAL_PADDING
  layout.height += VERTICAL_PADDING
  return layout
}

export function findDropTarget({ dropTargets }: BoardLayout, point: Point): DropTarget {
  // Vertical distance weighs more, so that a pedal held over a long cable stays in that lane.
  const getDistance = ({ x, y }: Point) => Math.abs(x - point.x) + (y - point.y) ** 2 / 8
  return dropTargets.reduce((nearest, target) =>
    getDistance(target) < getDistance(nearest) ? target : nearest
  )
}

/** Adds the path below what `layout` holds. Returns its output jack and the cable into it. */
function placePath(layout: BoardLayout, path: Path) {
  const { pedalScale, pedalGap } = layout.metrics
  const sections = getPathLayout(path)
  const isActive = path.input.source !== 'off'
  const nodeHeight = path.blocks.length > 0 ? PEDAL_HEIGHT * pedalScale : NODE_SIZE
  const laneHeight = LANE_MARGIN + nodeHeight + CAPTION_HEIGHT
  const firstLaneY = layout.height + LANE_MARGIN + nodeHeight / 2
  const trunkY = sections.fork ? firstLaneY + laneHeight / 2 : firstLaneY
  layout.height += laneHeight * (sections.fork ? 2 : 1) + LANE_MARGIN

  /** Adds a node with a cable from each of `sources`, and returns the node's outlet. */
  const addNode = (node: BoardNode, sources: Point[]): Point => {
    layout.nodes.push(node)
    for (const start of sources)
      layout.cables.push({ start, end: { x: node.x, y: node.y }, isActive })
    return { x: node.x + node.width, y: node.y }
  }

  const addSlot = (section: Section, index: number, { x, y }: Point) => {
    const location = { path: path.label, section, index }
    const nextBlock = sections[section].at(index)
    const isPathEnd = !nextBlock && (!sections.fork || section === 'after')
    const key = `${path.label}-${section}-${nextBlock ? index : 'end'}`
    layout.nodes.push({ kind: 'slot', key, location, nextBlock, isPathEnd, x, y, width: NODE_SIZE })
  }

  /** Returns the section's last outlet, and the x after its closing slot. */
  const addSection = (section: Section, source: Point, startX: number, y: number) => {
    let outlet = source
    let x = startX
    for (const [index, block] of sections[section].entries()) {
      layout.dropTargets.push({
        x: x + pedalGap / 2,
        y,
        location: { path: path.label, section, index },
      })
      if (pedalGap >= NODE_SIZE) addSlot(section, index, { x, y })
      const width = getPedalWidth(block) * pedalScale
      outlet = addNode({ kind: 'pedal', key: block.id, block, x: x + pedalGap, y, width }, [outlet])
      x = outlet.x
    }
    const index = sections[section].length
    const slotX = x + LANE_MARGIN
    layout.dropTargets.push({
      x: slotX + NODE_SIZE / 2,
      y,
      location: { path: path.label, section, index },
    })
    addSlot(section, index, { x: slotX, y })
    return { outlet, endX: slotX + NODE_SIZE + LANE_MARGIN }
  }

  const addTrunkNode = (content: NodeContent, key: string, x: number, sources: Point[]) =>
    addNode({ ...content, key, x, y: trunkY, width: NODE_SIZE }, sources)

  const input = addTrunkNode({ kind: 'input', path }, `${path.label}-input`, HORIZONTAL_PADDING, [])
  let trunk = addSection('before', input, input.x, trunkY)
  if (sections.fork) {
    const { split, mixer } = sections.fork
    const fork = addTrunkNode({ kind: 'junction', block: split }, split.id, trunk.endX, [
      trunk.outlet,
    ])
    const lanes = (['lane1', 'lane2'] as const).map((section, laneIndex) => {
      const laneStart = { x: fork.x + FORK_WIDTH, y: firstLaneY + laneIndex * laneHeight }
      layout.cables.push({ start: fork, end: laneStart, isActive })
      return addSection(section, laneStart, laneStart.x, laneStart.y)
    })
    const laneEndX = Math.max(...lanes.map(({ endX }) => endX))
    const laneEnds = lanes.map(({ outlet }) => {
      const end = { x: laneEndX, y: outlet.y }
      layout.cables.push({ start: outlet, end, isActive })
      return end
    })
    const merged = addTrunkNode(
      { kind: 'junction', block: mixer },
      mixer.id,
      laneEndX + FORK_WIDTH,
      laneEnds
    )
    trunk = addSection('after', merged, merged.x, trunkY)
  }
  addTrunkNode({ kind: 'output', path }, `${path.label}-output`, trunk.endX, [trunk.outlet])
  return {
    node: layout.nodes[layout.nodes.length - 1],
    cable: layout.cables[layout.cables.length - 1],
  }
}
