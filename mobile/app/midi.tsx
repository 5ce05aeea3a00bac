export { MidiScreen as default } from '@/components/midi/midi-screen'
