/** Typed publish and subscribe. `Events` maps each event's name to its value. */
export class Emitter<Events> {
  private readonly listeners: { [Name in keyof Events]?: Set<(value: Events[Name]) => void> } = {}

  subscribe<Name extends keyof Events>(name: Name, listener: (value: Events[Name]) => void) {
    const listeners = (this.listeners[name] ??= new Set())
    listeners.add(listener)
    return () => {
      listeners.delete(listener)
    }
  }

  publish<Name extends keyof Events>(name: Name, value: Events[Name]): void {
    this.listeners[name]?.forEach((listener) => listener(value))
  }
}
