export { LevellingScreen as default } from '@/components/levelling/levelling-screen'
