export { PresetBrowserScreen as default } from '@/components/presets/preset-browser-screen'
