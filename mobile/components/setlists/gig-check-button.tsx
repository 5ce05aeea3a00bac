import type { Setlist } from '@tonekiln/rig/model/setlist'
import type { GigDestination, GigFinding } from '@tonekiln/rig/setlists/gig-check'
import { router, type Href } from 'expo-router'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import { useEffect, useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { formatCount } from '@/lib/format-count'
import { describeError } from '@/lib/run-action'
import { runGigCheck } from '@/stores/setlists/gig-check'

const TONES = { problem: 'destructive', warning: 'warning', ok: 'success' } as const
const LINKS: Record<GigDestination, { label: string; href: Href }> = {
  library: { label: 'Open Library', href: '/library' },
  'backing-tracks': { label: 'Open Backing Tracks', href: '/backing-tracks' },
  'audio-settings': { label: 'Audio settings', href: '/settings?section=audio' },
  midi: { label: 'Open MIDI', href: '/midi' },
}

export function GigCheckButton({ setlist }: { setlist: Setlist }) {
  /** 0 while the dialog is closed. */
  const [runNumber, setRunNumber] = useState(0)
  const startRun = () => setRunNumber(runNumber + 1)
  return (
    <>
      <Button
        icon={ClipboardCheck}
        label="Gig check"
        variant="secondary"
        className="grow px-2"
        onPress={startRun}
      />
      <Dialog
        isOpen={runNumber > 0}
        title="Gig check"
        onClose={() => setRunNumber(0)}
        footer={<Button label="Check again" variant="secondary" onPress={startRun} />}>
        <GigReport key={runNumber} setlist={setlist} />
      </Dialog>
    </>
  )
}

function GigReport({ setlist }: { setlist: Setlist }) {
  const [progress, setProgress] = useState(0)
  const [findings, setFindings] = useState<GigFinding[]>()
  useEffect(() => {
    const lifetime = new AbortController()
    runGigCheck(setlist, { onProgress: setProgress, signal: lifetime.signal }).then(
      setFindings,
      (error: unknown) => {
        if (lifetime.signal.aborted) return
        setFindings([
          { severity: 'problem', title: "The check didn't finish", remedy: describeError(error) },
        ])
      }
    )
    return () => lifetime.abort()
  }, [setlist])

  if (!findings) {
    return (
      <>
        <Text variant="muted">
          Playing every preset silently, to measure its load on this device…
        </Text>
        <ProgressBar label="Gig check" value={progress} />
      </>
    )
  }
  const issues = findings.filter(({ severity }) => severity !== 'ok')
  return (
    <>
      <Text variant="strong">
        {issues.length === 0
          ? "You're ready to play."
          : `${formatCount(issues.length, 'thing')} to look at before you play.`}
      </Text>
      {[...new Set([...issues, ...findings])].map((finding, index) => (
        <FindingBanner key={index} {...finding} />
      ))}
    </>
  )
}

function FindingBanner({ severity, title, remedy, destination }: GigFinding) {
  const link = destination && LINKS[destination]
  const action = link && { label: link.label, onPress: () => router.navigate(link.href) }
  return <Banner tone={TONES[severity]} title={title} description={remedy} action={action} />
}
