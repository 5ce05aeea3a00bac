export { ToneMatchScreen as default } from '@/components/tone-match/tone-match-screen'
