export { MultitrackScreen as default } from '@/components/looper/multitrack-screen'
