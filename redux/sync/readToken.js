/** Asks the push channel for its token, and notes what the answer means for alerts. */
import { deviceSchema } from '../../domain/schemas';
import { withDeadline } from '../../services/guards';
import { notificationsChanged } from '../slices/sessionSlice';

const TOKEN_DEADLINE_MS = 5_000;

async function ask(push) {
  if (!push) return { status: 'unavailable', pushToken: null };
  try {
    const pushToken = (await withDeadline(TOKEN_DEADLINE_MS, () => push.getToken())) ?? null;
    if (!deviceSchema.isValidSync({ pushToken })) return { status: 'failing' };
    return { status: pushToken === null ? 'denied' : 'allowed', pushToken };
  } catch {
    return { status: 'failing' };
  }
}

/** Gives undefined when the channel fails, which leaves the server the token that it has. */
export const readToken =
  () =>
  async (dispatch, getState, { push }) => {
    const { status, pushToken } = await ask(push);
    dispatch(notificationsChanged(status));
    return pushToken;
  };
