/**
 * The dev page: a stand-in phone that runs the app, and the panel that drives the world around it.
 * It is not bundled, so that it stays up when the app does not build.
 */
import { createBrowserPhone } from '../standIns/browserPhone.js';
import { afterEachAction, callPanelApi } from './actions.js';
import { bindFold } from './fold.js';
import { bindPhoneCard } from './phoneCard.js';
import { ask, bindScreen, browse } from './screen.js';
import { bindSitesCard } from './sitesCard.js';
import { bindSlotsCard } from './slotsCard.js';
import { bindTray } from './tray.js';
import { bindTryCard } from './tryCard.js';

const options = await callPanelApi('GET', 'options');
const phone = createBrowserPhone({ ask, browse });

const fold = bindFold();
const { showPlaceOf } = bindSlotsCard(options);

bindScreen(phone);
bindTryCard({ onPublished: showPlaceOf });
bindTray(phone, { onTap: fold });
bindPhoneCard(phone);
bindSitesCard(options);

afterEachAction(phone.revisitApp);
