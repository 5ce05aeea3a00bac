export { ChainEditor as default } from '@/components/chain/chain-editor'
