export { TunerScreen as default } from '@/components/tuner/tuner-screen'
