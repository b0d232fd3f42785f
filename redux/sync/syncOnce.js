/** One sync: retired installs, the device, deletions, pauses, other saves, and then the results. */
import { getLocales } from 'expo-localization';
import { dutchToday } from '../../domain/days';
import { isRunning } from '../../domain/status';
import { answerReceived } from '../actions';
import {
  selectDeletedIds,
  selectEntitlement,
  selectInstallId,
  selectLocale,
  selectRetiredInstallIds,
  selectServerInterval,
  selectUnsentMonitors,
  serverNow,
} from '../selectors';
import { installErased } from '../slices/deviceSlice';
import { deletionRefused, deletionSent, saveAccepted, saveRefused } from '../slices/monitorsSlice';
import { readToken } from './readToken';

/** A refusal becomes an action, and the sync goes on. Any other failure ends it. */
const onRefusal = (toAction) => (failure) => {
  if (failure.kind !== 'refused') throw failure;
  return toAction(failure.code);
};

const sendDeletion = (api, id) =>
  api.deleteMonitor(id).then(
    () => deletionSent({ id }),
    onRefusal((code) => deletionRefused({ id, code })),
  );

const sendSave = (api, monitor, now) =>
  api.putMonitor(monitor).then(
    (copy) => saveAccepted({ copy, sentAt: monitor.updatedAt, now }),
    onRefusal((code) => saveRefused({ id: monitor.id, sentAt: monitor.updatedAt, code })),
  );

/** Sends one waiting change, and gives its outcome. What frees the Free plan's place goes first. */
async function sendNextChange(api, state) {
  const [deletedId] = selectDeletedIds(state);
  if (deletedId) return sendDeletion(api, deletedId);

  const now = serverNow(state);
  const today = dutchToday(now);
  const unsent = selectUnsentMonitors(state);
  const monitor = unsent.find((each) => !isRunning(each, today)) ?? unsent[0];
  return monitor && sendSave(api, monitor, now);
}

const syncInstall =
  (installId) =>
  async (dispatch, getState, { apiFor }) => {
    const api = apiFor(installId);
    // Delete all data can come during any wait. Nothing of this install is sent or kept after it.
    const isRetired = () => selectInstallId(getState()) !== installId;

    const pushToken = await dispatch(readToken());
    if (isRetired()) return;

    const entitlement = selectEntitlement(getState());
    await api.putDevice({
      pushToken,
      locale: selectLocale(getState(), getLocales()),
      plan: entitlement?.plan,
      planExpiresAt: entitlement?.expiresAt,
      planRenews: entitlement?.renews,
    });

    while (!isRetired()) {
      const outcome = await sendNextChange(api, getState());
      if (!outcome) break;
      dispatch(outcome);
    }

    const answer = await api.getMonitors();
    if (isRetired()) return;
    const isFaster = answer.intervalSeconds < selectServerInterval(getState());
    dispatch(answerReceived({ ...answer, receivedAt: Date.now(), entitlement, isFaster }));
  };

/** After a 4xx, `retiredId` stays queued and does not block the sync of the current install. */
const eraseInstall =
  (retiredId) =>
  async (dispatch, getState, { apiFor }) => {
    try {
      await apiFor(retiredId).deleteDevice();
      dispatch(installErased(retiredId));
    } catch (failure) {
      if (failure.kind !== 'refused') throw failure;
    }
  };

/** Rejects with the `ApiFailure` that stopped it. Whatever was not sent stays queued. */
export const syncOnce =
  () =>
  async (dispatch, getState, { apiFor }) => {
    for (const retiredId of selectRetiredInstallIds(getState())) {
      await dispatch(eraseInstall(retiredId));
    }
    const installId = selectInstallId(getState());
    if (installId !== null) await dispatch(syncInstall(installId));
  };
