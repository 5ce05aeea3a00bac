import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'
import { useEffect, useRef, useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { watchPlugin } from '@/stores/plugins/plugin-watch'

const FRAME_STYLE = { display: 'grid', justifyContent: 'safe center', overflow: 'auto' }

export function EmbeddedPluginView({ running }: { running: RunningPlugin }) {
  const frameRef = useRef<HTMLDivElement>(null)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => watchPlugin(running), [running])
  useEffect(() => {
    if (!frameRef.current) return
    const mounting = running.instance.mountView?.(frameRef.current).catch(() => setHasFailed(true))
    return () => void mounting?.then((unmountView) => unmountView?.())
  }, [running])

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        title="This plug-in has no interface to show"
        description="You can still set it up under Parameters."
      />
    )
  }
  return <div ref={frameRef} style={FRAME_STYLE} />
}
