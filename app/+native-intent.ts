import { linksSettled, takePendingRoute } from '@/stores/linkStore';

/** The app follows links itself, and gives the router only its first screen. */
export function redirectSystemPath({ initial }: { initial: boolean }) {
  return initial ? linksSettled().then(() => takePendingRoute() ?? '/') : '';
}
