import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

import {createStoreBilling} from './storeBilling';
import type {Billing, BillingAccount, NativeStore} from './types';

export function createDeviceBilling(account: BillingAccount): Billing {
  // Not loaded on import, because the dev app's build does not link the module.
  const store = requireNativeModule<NativeStore>('StoreBilling');
  return createStoreBilling(
    store,
    Platform.OS === 'ios' ? 'ios' : 'android',
    account,
  );
}
