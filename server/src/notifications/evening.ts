import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

const FIRST_HOUR = 19;
/** After this hour, it is too late to start a film. */
const LAST_HOUR = 22;

export interface Evening {
  /** As YYYY-MM-DD. */
  date: string;
  /** The date and hour, such as 2027-01-07T19. */
  hour: string;
  isLastHour: boolean;
}

/** Null while it is not evening there. */
export function eveningIn(timeZone: string, now: Date): Evening | null {
  const local = new TZDate(now, timeZone);
  const hours = local.getHours();
  const isEvening = hours >= FIRST_HOUR && hours <= LAST_HOUR;
  if (!isEvening) return null;
  const date = format(local, 'yyyy-MM-dd');
  return { date, hour: `${date}T${hours}`, isLastHour: hours === LAST_HOUR };
}
