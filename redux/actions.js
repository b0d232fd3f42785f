/** Events that more than one slice answers. */
import { createAction } from '@reduxjs/toolkit';

/** `{ installId, monitorIds }`: onboarding is done. Monitors left by an earlier install get the ids. */
export const installCreated = createAction('installCreated');

/** An `Entitlement`, as Billing has just reported it. */
export const entitlementReported = createAction('entitlementReported');

/**
 * The answer of `GET /monitors`, with the phone's `receivedAt`, the `entitlement` that the same
 * sync reported, and `isFaster` when the checks have just sped up.
 */
export const answerReceived = createAction('answerReceived');

export const allDataDeleted = createAction('allDataDeleted');
