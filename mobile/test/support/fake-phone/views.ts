import { createStub } from './stubs'

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

/** There is no layout engine, so every view measures the same. */
const LAYOUT = { x: 0, y: 0, width: WINDOW.width, height: 400 }
const EVENT_PRIORITIES = { default: 0, discrete: 1 }

/** Fabric's side of React Native's renderer: an immutable tree of views, and their events. */
export function createViews(scheduleTask) {
  let rootViews = []
  let dispatchEvent
  let eventPriority = EVENT_PRIORITIES.default

  const measurements = {
    measure: (_view, callback) => callback(0, 0, LAYOUT.width, LAYOUT.height, 0, 0),
    measureInWindow: (_view, callback) => callback(0, 0, LAYOUT.width, LAYOUT.height),
  }
  const uiManager = createStub({
    ...measurements,
    unstable_DefaultEventPriority: EVENT_PRIORITIES.default,
    unstable_DiscreteEventPriority: EVENT_PRIORITIES.discrete,
    unstable_getCurrentEventPriority: () => eventPriority,
    registerEventHandler: (handler) => (dispatchEvent = handler),
    createNode(tag, viewName, _rootTag, props, instanceHandle) {
      const view = cloneView({ tag, viewName, props, instanceHandle })
      if (view.props.onLayout) scheduleTask(() => sendEvent(view, 'topLayout', { layout: LAYOUT }))
      if (viewName === 'RNCSafeAreaProvider') {
        scheduleTask(() => sendEvent(view, 'topInsetsChange', SAFE_AREA_METRICS))
      }
      return view
    },
    cloneNodeWithNewProps: (view, props) => cloneView(view, props, view.children),
    cloneNodeWithNewChildren: (view) => cloneView(view),
    cloneNodeWithNewChildrenAndProps: (view, props) => cloneView(view, props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (_rootTag, childSet) => (rootViews = childSet),
  })

  function sendEvent(view, eventName, payload) {
    eventPriority = EVENT_PRIORITIES.discrete
    dispatchEvent(view.instanceHandle, eventName, { target: view.tag, ...payload })
    eventPriority = EVENT_PRIORITIES.default
  }

  /** The last match is the topmost one, as later views cover earlier ones. */
  function findView(name, isCandidate) {
    const view = listViews(rootViews).findLast(
      (candidate) => isCandidate(candidate) && listNames([candidate]).includes(name)
    )
    if (!view) throw new Error(`No view is named "${name}" among: ${listNames(rootViews)}`)
    return view
  }

  const screen = {
    /** Every accessibility label and text. */
    listNames: () => listNames(rootViews),

    /** Each `className` that NativeWind did not turn into a style. Lucide's own have none. */
    listUnappliedClasses: () =>
      listViews(rootViews)
        .flatMap(({ instanceHandle }) => instanceHandle.pendingProps?.className ?? [])
        .filter((className) => !className.startsWith('lucide')),

    press(name) {
      const view = findView(name, ({ props }) => props.accessible && !isDisabled(props))
      const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: Date.now() }
      sendEvent(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] })
      sendEvent(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] })
    },

    typeText(name, text) {
      const view = findView(name, ({ viewName }) => viewName.includes('TextInput'))
      sendEvent(view, 'topChange', { text, eventCount: view.props.mostRecentEventCount + 1 })
    },
  }
  return { uiManager, measurements, screen }
}

function cloneView(view, props = {}, children = []) {
  const clone = { ...view, props: { ...view.props, ...props }, children: [...children] }
  // Worklets recognize a native object by its claim to have every property.
  return new Proxy(clone, { has: () => true })
}

function listViews(views) {
  return views.flatMap((view) => [view, ...listViews(view.children)])
}

function listNames(views): string[] {
  return listViews(views)
    .flatMap(({ props, children }) => [
      props.accessibilityLabel,
      children.map((child) => (child.viewName === 'RCTRawText' ? child.props.text : '')).join(''),
    ])
    .filter(Boolean)
}

function isDisabled(props): boolean {
  return props.accessibilityState?.disabled === true
}
