/** The dev entry: the same App as in a release, with stand-ins handed in. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import DevApp from './app/DevApp.jsx';

registerRootComponent(DevApp);
