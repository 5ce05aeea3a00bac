import { PRO_FEATURES } from '@tonekiln/rig/pro'
import { goBack } from '@/components/ui/screen'
import { showToast } from '@/stores/toasts'
import { acceptAudition } from '@/stores/tone/audition'

export function finishAudition(feature: 'toneEdit' | 'toneMatch'): void {
  acceptAudition(feature)
  goBack()
  showToast(`${PRO_FEATURES[feature]} applied. Undo takes it back.`, { tone: 'success' })
}
