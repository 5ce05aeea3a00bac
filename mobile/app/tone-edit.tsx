export { ToneEditScreen as default } from '@/components/tone-edit/tone-edit-screen'
