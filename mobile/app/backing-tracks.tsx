export { BackingTracksScreen as default } from '@/components/backing-tracks/backing-tracks-screen'
