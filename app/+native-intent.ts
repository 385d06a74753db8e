import { destinationOf } from '@/stores/liveSessionStore';

export const redirectSystemPath = ({ path }: { path: string }) => destinationOf(path);
