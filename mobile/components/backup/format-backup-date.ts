import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'

export function formatBackupDate(date: string | number): string {
  if (isToday(date)) return format(date, "'Today at' p")
  if (isYesterday(date)) return format(date, "'Yesterday at' p")
  return formatFullDate(date)
}

export function formatFullDate(date: string | number): string {
  return format(date, "PP 'at' p")
}
