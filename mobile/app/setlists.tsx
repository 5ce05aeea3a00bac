export { SetlistsScreen as default } from '@/components/setlists/setlists-screen'
