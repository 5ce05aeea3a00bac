import type { ProFeature } from '@tonekiln/rig/pro'
import type { LucideIcon } from 'lucide-react-native'
import AppWindow from 'lucide-react-native/icons/app-window'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Cable from 'lucide-react-native/icons/cable'
import Disc3 from 'lucide-react-native/icons/disc-3'
import Layers from 'lucide-react-native/icons/layers'
import ListMusic from 'lucide-react-native/icons/list-music'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Puzzle from 'lucide-react-native/icons/puzzle'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import TrendingDown from 'lucide-react-native/icons/trending-down'

/** In the order that the upsell lists them. */
export const PRO_FEATURE_DETAILS: Record<ProFeature, { icon: LucideIcon; summary: string }> = {
  toneMatch: { icon: AudioLines, summary: 'Find the capture and EQ closest to a recording.' },
  toneEdit: { icon: MessageSquareText, summary: 'Describe a change, then compare A and B.' },
  backingTracks: { icon: Disc3, summary: 'Play along in any key and tempo, with scene cues.' },
  multitrackLooper: { icon: Layers, summary: 'Four tracks, in sync or in song order.' },
  setlists: { icon: ListMusic, summary: 'Step through the whole gig by foot.' },
  globalEq: { icon: SlidersVertical, summary: 'Fit every preset to the room with one EQ.' },
  wetDuck: { icon: TrendingDown, summary: 'Delay and reverb step back while you play.' },
  fxLoop: { icon: Cable, summary: 'Put your own pedals anywhere in the chain.' },
  hostedPlugins: { icon: Puzzle, summary: 'Use the plug-ins you own as blocks.' },
  plugin: { icon: AppWindow, summary: 'Record with your presets as a plug-in.' },
  sync: { icon: RefreshCw, summary: 'The same presets and library on every device.' },
}
