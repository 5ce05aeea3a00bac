import { expect, onTestFinished, test } from 'vitest'
import { startTestAudio } from '../support/test-audio'
import { setAccountUnlock } from '@/stores/pro'
import { cancelAnalysisTask } from '@/stores/tone/analysis-task'
import { useAuditionStore } from '@/stores/tone/audition'
import { rejectToneEdit, requestToneEdit } from '@/stores/tone/tone-edit'

const getLevelChangeDb = () => useAuditionStore.getState().levelChangeDb

async function proposeBoost() {
  await startTestAudio()
  await setAccountUnlock(true)
  onTestFinished(rejectToneEdit)
  await requestToneEdit('6 dB louder')
}

test('a second "too much" retreats further', async () => {
  await proposeBoost()
  await requestToneEdit('too much')
  await requestToneEdit('still a bit too much')
  expect(getLevelChangeDb()).toBeCloseTo(1, 0)
})

test('a follow-up skips a request that was not understood', async () => {
  await proposeBoost()
  await requestToneEdit('purple')
  await requestToneEdit('too much')
  expect(getLevelChangeDb()).toBeCloseTo(3, 0)
})

test('cancelling a further request keeps B as it was', async () => {
  await proposeBoost()
  const { proposal } = useAuditionStore.getState()
  const request = requestToneEdit('brighter')
  cancelAnalysisTask()
  await request
  expect(useAuditionStore.getState().proposal).toBe(proposal)
})
