/** A native module in which every function that `members` lacks does nothing. */
export function createStub(members = {}, defaultFunction: () => unknown = () => undefined) {
  return new Proxy(members, {
    get: (target, name) => (name in target ? target[name] : defaultFunction),
  })
}

/** The base class of Expo's native modules and shared objects. */
export class EventEmitter {
  #subscriptions = new Set<{ eventName; listener }>()

  addListener(eventName, listener) {
    const subscription = { eventName, listener }
    this.#subscriptions.add(subscription)
    return { remove: () => this.#subscriptions.delete(subscription) }
  }

  removeAllListeners(eventName) {
    for (const subscription of this.#subscriptions) {
      if (subscription.eventName === eventName) this.#subscriptions.delete(subscription)
    }
  }

  emit(eventName, payload?) {
    for (const subscription of [...this.#subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload)
    }
  }
}

export function createExpoModule(members = {}) {
  return Object.assign(new EventEmitter(), members)
}
