import { createBillingStandIn } from '../../../dev/standIns/billing';
import { createPushStandIn } from '../../../dev/standIns/push';
import { describeBilling } from './billing';
import { describePushChannel } from './pushChannel';

describePushChannel('the stand-in', createPushStandIn);
describeBilling('the stand-in', createBillingStandIn);
