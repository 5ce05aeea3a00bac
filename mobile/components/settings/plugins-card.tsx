import { useState } from 'react'
import { PluginManager } from '@/components/plugins/plugin-manager'
import { Button } from '@/components/ui/button'
import { getServices } from '@/services/services'
import { ProSettingCard } from './pro-setting-card'

export function PluginsCard() {
  const [isManaging, setIsManaging] = useState(false)
  if (!getServices().plugins) return null

  const manageButton = (
    <Button
      variant="secondary"
      label="Manage"
      aria-label="Manage plug-ins"
      onPress={() => setIsManaging(true)}
    />
  )
  return (
    <ProSettingCard feature="hostedPlugins" action={manageButton}>
      {isManaging && <PluginManager onClose={() => setIsManaging(false)} />}
    </ProSettingCard>
  )
}
