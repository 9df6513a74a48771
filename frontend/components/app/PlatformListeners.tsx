import {usePurchaseSync} from '@/hooks/billing/usePurchaseSync';
import {usePushEvents} from '@/hooks/push/usePushEvents';
import {usePushRegistration} from '@/hooks/push/usePushRegistration';

/** Handles store and push events. It is a component so that its state does not re-render the stack. */
export default function PlatformListeners(): null {
  usePurchaseSync();
  usePushRegistration();
  usePushEvents();
  return null;
}
