import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { describeError } from '@/lib/run-action'
import type { PurchaseService } from '@/services/audio/purchases'
import { purchasePro, restorePro } from '@/stores/pro'

const STORE_REQUESTS = {
  purchase: { send: purchasePro, failureTitle: "The purchase didn't go through" },
  restore: { send: restorePro, failureTitle: 'Nothing was restored' },
}

type RequestName = keyof typeof STORE_REQUESTS

export function PurchaseActions({ purchases }: { purchases: PurchaseService }) {
  const price = usePrice(purchases)
  const [pendingRequest, setPendingRequest] = useState<RequestName>()
  const [failure, setFailure] = useState<{ request: RequestName; message: string }>()

  async function sendRequest(request: RequestName) {
    setFailure(undefined)
    setPendingRequest(request)
    try {
      await STORE_REQUESTS[request].send()
    } catch (error) {
      setFailure({ request, message: describeError(error) })
    } finally {
      setPendingRequest(undefined)
    }
  }

  return (
    <>
      {failure && (
        <Banner
          tone="destructive"
          title={STORE_REQUESTS[failure.request].failureTitle}
          description={failure.message}
          action={{ label: 'Try again', onPress: () => sendRequest(failure.request) }}
        />
      )}
      <View className="gap-2 wide:flex-row-reverse">
        <Button
          size="lg"
          label={price ? `Unlock Pro for ${price}` : 'Unlock Pro'}
          isLoading={pendingRequest === 'purchase'}
          disabled={pendingRequest === 'restore'}
          onPress={() => sendRequest('purchase')}
        />
        <Button
          variant="ghost"
          label="Restore purchase"
          isLoading={pendingRequest === 'restore'}
          disabled={pendingRequest === 'purchase'}
          onPress={() => sendRequest('restore')}
        />
      </View>
    </>
  )
}

/** Undefined while the store is unreachable. Its own payment sheet always states the price. */
function usePrice(purchases: PurchaseService): string | undefined {
  const [price, setPrice] = useState<string>()
  useEffect(() => {
    purchases.getPrice().then(setPrice, () => setPrice(undefined))
  }, [purchases])
  return price
}
