import type { CloudServices } from './cloud-services'

export function createCloudServices(): CloudServices {
  return {}
}
